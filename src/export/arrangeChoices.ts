import type { Question, QuizWithQuestions } from '../domain/entities';
import { MAX_CHOICE_COUNT } from '../domain/limits';
import { getCorrectChoice } from '../domain/question';
import { createSeededRandom, shuffleItems } from '../domain/random';

/**
 * Returns the questions with their choices in print order. The correct choices
 * are spread evenly over the positions, in the same way for the same quiz.
 */
export function arrangeChoices(quiz: QuizWithQuestions): Question[] {
  const random = createSeededRandom(quiz.id);
  const usageCounts: number[] = Array(MAX_CHOICE_COUNT).fill(0);
  const arranged = quiz.questions.map(question => ({ ...question }));
  // Questions with few choices go first, because they have the fewest positions
  // to use. The shuffle keeps the answers from following a cycle.
  const assignmentOrder = shuffleItems(arranged, random).sort(
    (first, second) => first.choices.length - second.choices.length,
  );
  for (const question of assignmentOrder) {
    const [correctIndex] = shuffleItems(
      [...question.choices.keys()],
      random,
    ).sort((first, second) => usageCounts[first] - usageCounts[second]);
    usageCounts[correctIndex] += 1;
    const choices = question.choices.filter(choice => !choice.isCorrect);
    choices.splice(correctIndex, 0, getCorrectChoice(question));
    question.choices = choices;
  }
  return arranged;
}
