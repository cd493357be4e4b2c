import type { Question, QuestionDraft } from '../../domain/entities';

const NEW_QUESTION_CHOICE_COUNT = 4;

/** `key` identifies a row in the form, including one that has no id yet. */
export type EditorChoice = QuestionDraft['choices'][number] & { key: number };

export interface EditorDraft extends QuestionDraft {
  choices: EditorChoice[];
}

export function appendChoice(choices: EditorChoice[]): EditorChoice[] {
  const key = Math.max(-1, ...choices.map(choice => choice.key)) + 1;
  return [...choices, { key, id: null, text: '', isCorrect: false }];
}

/** Without `question`, returns an empty draft. */
export function createEditorDraft(question: Question | undefined): EditorDraft {
  if (!question) {
    let choices: EditorChoice[] = [];
    while (choices.length < NEW_QUESTION_CHOICE_COUNT) {
      choices = appendChoice(choices);
    }
    return { id: null, stem: '', explanation: '', choices };
  }
  return {
    id: question.id,
    stem: question.stem,
    explanation: question.explanation,
    choices: question.choices.map(({ id, text, isCorrect }, key) => ({
      key,
      id,
      text,
      isCorrect,
    })),
  };
}
