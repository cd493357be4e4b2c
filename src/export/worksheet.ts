import type { Question, QuizWithQuestions } from '../domain/entities';
import { getCorrectChoice } from '../domain/question';
import { splitAtBlanks } from '../domain/stem';
import type { PaperSize } from '../services/DeviceServices';
import { arrangeChoices } from './arrangeChoices';
import { escapeHtml } from './escapeHtml';
import { createWorksheetStyle } from './worksheetStyle';

const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };
/** The territories for which Unicode CLDR gives US Letter. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

const CHOICE_LETTERS = 'ABCDEF';

/** Characters that fit on one line of a half-width column. */
const COLUMN_LINE_LENGTH = 32;
/** Single-line entries in one column of the answer key, on Letter paper. */
const KEY_LINES_PER_COLUMN = 25;
const KEY_COLUMN_COUNT = 2;
const LETTERS_ONLY_KEY_COLUMN_COUNT = 5;

export interface WorksheetOptions {
  includeAnswerKey: boolean;
  paperSize: PaperSize;
  labels: {
    name: string;
    date: string;
    score: string;
    instructions: string;
    answerKey: string;
  };
}

export function getPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.includes(countryCode.toUpperCase()) ? LETTER : A4;
}

function renderLetter(choiceIndex: number): string {
  return `<span class="letter">${CHOICE_LETTERS[choiceIndex]}</span>`;
}

function renderNumber(questionIndex: number): string {
  return `<span class="number">${questionIndex + 1}.</span>`;
}

function renderQuestion({ stem, choices }: Question, index: number): string {
  const stemHtml = splitAtBlanks(stem)
    .map(escapeHtml)
    .join('<span class="blank"></span>');
  const isShort = choices.every(
    ({ text }) => text.length <= COLUMN_LINE_LENGTH,
  );
  const choicesHtml = choices.map(
    ({ text }, choiceIndex) =>
      `<div class="row choice">${renderLetter(choiceIndex)}<span>${escapeHtml(
        text,
      )}</span></div>`,
  );
  return `<div><div class="question">
<div class="row">${renderNumber(index)}<p class="stem">${stemHtml}</p></div>
<div class="choices${isShort ? ' two-columns' : ''}">${choicesHtml.join(
    '',
  )}</div>
</div></div>`;
}

function splitIntoColumns<Item>(items: Item[], columnCount: number): Item[][] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    items.slice(index * rowCount, (index + 1) * rowCount),
  );
}

function doAnswersFitOnePage(questions: Question[]): boolean {
  const lineCounts = questions.map(question =>
    Math.ceil(getCorrectChoice(question).text.length / COLUMN_LINE_LENGTH),
  );
  return splitIntoColumns(lineCounts, KEY_COLUMN_COUNT).every(
    column =>
      column.reduce((sum, count) => sum + count, 0) <= KEY_LINES_PER_COLUMN,
  );
}

/** Lists only the letters if the answers' text would need a second page. */
function renderAnswerKey(
  questions: Question[],
  heading: string,
  title: string,
): string {
  const showsText = doAnswersFitOnePage(questions);
  const entries = questions.map((question, index) => {
    const answer = getCorrectChoice(question);
    const letter = renderLetter(question.choices.indexOf(answer));
    const text = showsText ? `<span>${escapeHtml(answer.text)}</span>` : '';
    return `<div class="row key-entry">${renderNumber(
      index,
    )}${letter}${text}</div>`;
  });
  const columns = splitIntoColumns(
    entries,
    showsText ? KEY_COLUMN_COUNT : LETTERS_ONLY_KEY_COLUMN_COUNT,
  ).map(column => `<div class="key-column">${column.join('\n')}</div>`);
  return `<div class="answer-key">
<header><h2>${escapeHtml(heading)}</h2><p class="subtitle">${escapeHtml(
    title,
  )}</p></header>
<div class="key-columns">${columns.join('')}</div>
</div>`;
}

export function createWorksheetHtml(
  quiz: QuizWithQuestions,
  { includeAnswerKey, paperSize, labels }: WorksheetOptions,
): string {
  const questions = arrangeChoices(quiz);
  const title = escapeHtml(quiz.title);
  const line = '<span class="line"></span>';
  return `<!DOCTYPE html>
<html lang="${escapeHtml(quiz.contentLanguage)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${createWorksheetStyle(paperSize)}</style>
</head>
<body>
<header><h1>${title}</h1></header>
<div class="fields">
<div class="field name">${escapeHtml(labels.name)}${line}</div>
<div class="field">${escapeHtml(labels.date)}${line}</div>
<div class="field">${escapeHtml(labels.score)}${line}/ ${questions.length}</div>
</div>
<p class="instructions">${escapeHtml(labels.instructions)}</p>
${questions.map(renderQuestion).join('\n')}
${
  includeAnswerKey
    ? renderAnswerKey(questions, labels.answerKey, quiz.title)
    : ''
}
</body>
</html>`;
}
