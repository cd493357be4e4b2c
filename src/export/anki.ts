import type { Question, QuizWithQuestions } from '../domain/entities';
import { getCorrectChoice } from '../domain/question';
import { collapseWhitespace } from '../domain/text';
import { escapeHtml } from './escapeHtml';

// A deck column creates the deck; a `#deck` header only selects an existing one.
const HEADER_LINES = [
  '#separator:Tab',
  '#html:true',
  '#notetype:Basic',
  '#columns:Front\tBack\tDeck',
  '#deck column:3',
];

/** Anki would read `[sound:…]` and `[latex]` as markup, so `[` is escaped too. */
function toFieldHtml(text: string): string {
  return escapeHtml(text)
    .replace(/\[/g, '&#91;')
    .replace(/\t/g, '&#9;')
    .replace(/\r\n?|\n/g, '<br>');
}

/** Quotes also keep a line that starts with `#` from being a comment. */
function quoteField(field: string): string {
  return `"${field.replace(/"/g, '""')}"`;
}

function createNoteLine(question: Question, deckName: string): string {
  const back = [getCorrectChoice(question).text, question.explanation]
    .filter(text => text !== '')
    .map(toFieldHtml)
    .join('<br><br>');
  return [toFieldHtml(question.stem), back, deckName]
    .map(quoteField)
    .join('\t');
}

export function createAnkiText(quiz: QuizWithQuestions): string {
  // `::` would split the title into nested decks.
  const deckName = collapseWhitespace(quiz.title).replace(/:{2,}/g, ':');
  const noteLines = quiz.questions.map(question =>
    createNoteLine(question, deckName),
  );
  return [...HEADER_LINES, ...noteLines, ''].join('\n');
}
