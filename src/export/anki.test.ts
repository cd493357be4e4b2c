import {
  buildNewQuiz,
  buildQuestion,
  buildStoredQuiz,
} from '../../test/support/quizFixtures';
import { createAnkiText } from './anki';

function createNoteFields(stem, { title = 'Cells', explanation = '' } = {}) {
  const questions = [buildQuestion(stem, ['yes', 'no'], explanation)];
  const text = createAnkiText(
    buildStoredQuiz(buildNewQuiz(0, { title, questions })),
  );
  return text.split('\n')[5].split('\t');
}

it('writes the headers and one line for each question', () => {
  expect(createAnkiText(buildStoredQuiz(buildNewQuiz(2))).split('\n')).toEqual([
    '#separator:Tab',
    '#html:true',
    '#notetype:Basic',
    '#columns:Front\tBack\tDeck',
    '#deck column:3',
    '"Fact 1 is ____."\t"answer 1"\t"Cell biology"',
    '"Fact 2 is ____."\t"answer 2"\t"Cell biology"',
    '',
  ]);
});

it('puts the explanation under the answer', () => {
  expect(createNoteFields('Stem', { explanation: 'Because.' })[1]).toBe(
    '"yes<br><br>Because."',
  );
});

it.each([
  ['a tab', 'a\tb', '"a&#9;b"'],
  ['quotes', '"a"', '"&quot;a&quot;"'],
  ['line breaks', 'a\r\nb\nc', '"a<br>b<br>c"'],
  ['angle brackets and ampersands', '<b> &lt;', '"&lt;b&gt; &amp;lt;"'],
  ['a leading #', '#1', '"#1"'],
  ['a sound tag', '[sound:a.mp3]', '"&#91;sound:a.mp3]"'],
])('keeps %s as text', (_name, stem, expected) => {
  expect(createNoteFields(stem)[0]).toBe(expected);
});

it('names one top-level deck after the title', () => {
  expect(createNoteFields('Stem', { title: 'C++\t"std::map"' })[2]).toBe(
    '"C++ ""std:map"""',
  );
});
