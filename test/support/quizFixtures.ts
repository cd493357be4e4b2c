import type { NewQuiz } from '../../src/database/Repository';
import type { QuizWithQuestions } from '../../src/domain/entities';

/** Question N is "Fact N is ____.", and its first choice, "answer N", is correct. */
export function buildNewQuiz(
  questionCount = 3,
  fields: Partial<NewQuiz> = {},
): NewQuiz {
  return {
    title: 'Cell biology',
    sourceFileName: 'cells.pdf',
    sourceType: 'pdf',
    contentLanguage: 'en',
    questions: Array.from({ length: questionCount }, (_, index) => ({
      stem: `Fact ${index + 1} is ____.`,
      sourceSentence: `Fact ${index + 1} is answer ${index + 1}.`,
      sourcePage: index + 1,
      choices: ['answer', 'alpha', 'beta', 'gamma'].map(word => ({
        text: `${word} ${index + 1}`,
        isCorrect: word === 'answer',
      })),
    })),
    ...fields,
  };
}

/** The first text is the correct choice. */
export function buildQuestion(
  stem: string,
  choiceTexts: string[],
  explanation = '',
): NewQuiz['questions'][number] {
  return {
    stem,
    explanation,
    sourceSentence: '',
    sourcePage: null,
    choices: choiceTexts.map((text, index) => ({
      text,
      isCorrect: index === 0,
    })),
  };
}

/** Gives `newQuiz` the ids and dates of a stored quiz, without a database. */
export function buildStoredQuiz(
  newQuiz: NewQuiz,
  quizId = 'quiz',
): QuizWithQuestions {
  return {
    ...newQuiz,
    id: quizId,
    createdAt: '2026-03-10T12:00:00.000Z',
    updatedAt: '2026-03-10T12:00:00.000Z',
    lastStudiedAt: null,
    bestScorePct: null,
    questions: newQuiz.questions.map((question, index) => ({
      explanation: '',
      edited: false,
      ...question,
      id: `question-${index}`,
      quizId,
      order: index,
      choices: question.choices.map((choice, order) => ({
        ...choice,
        id: `choice-${index}-${order}`,
        questionId: `question-${index}`,
        order,
      })),
    })),
  };
}
