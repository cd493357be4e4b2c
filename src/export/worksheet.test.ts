import {
  buildNewQuiz,
  buildQuestion,
  buildStoredQuiz,
} from '../../test/support/quizFixtures';
import { createWorksheetHtml, getPaperSize } from './worksheet';

it.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['ES', 595, 842],
  ['', 595, 842],
])(
  'gives region "%s" paper of %i by %i points',
  (countryCode, widthPt, heightPt) => {
    expect(getPaperSize(countryCode)).toEqual({ widthPt, heightPt });
  },
);

it('escapes the title, the questions and every label', () => {
  const markup = '<img>';
  const quiz = buildNewQuiz(0, {
    title: markup,
    questions: [buildQuestion(markup, [markup, `${markup}2`])],
  });
  const html = createWorksheetHtml(buildStoredQuiz(quiz), {
    includeAnswerKey: true,
    paperSize: getPaperSize('DE'),
    labels: {
      name: markup,
      date: markup,
      score: markup,
      instructions: markup,
      answerKey: markup,
    },
  });
  expect(html).not.toContain(markup);
});
