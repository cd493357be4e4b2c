import { useRef, useState } from 'react';
import type { StartedAttempt } from '../../database/Repository';
import type { Choice, Question } from '../../domain/entities';
import { createSeededRandom, shuffleItems } from '../../domain/random';
import { useQuiz } from '../../hooks/queries/useReads';
import { useWrite } from '../../hooks/queries/useWrite';
import { useServices } from '../../services/ServicesContext';

interface RunningAttempt {
  questionIndex: number;
  /** The current question, with its choices in this attempt's order. */
  question: Question;
  /** Whether the learner edited the question after answering it. */
  isQuestionEdited: boolean;
  /** The choice as it was when picked; undefined until then. */
  pickedChoice: Choice | undefined;
  missedQuestionIds: string[];
  answerQuestion(choice: Choice): void;
  /** Resolves with whether the current answer was stored. */
  waitUntilAnswerSaved(): Promise<boolean>;
  showNextQuestion(): void;
}

/** Orders the choices of `edited` as in `original`, with added ones last. */
function keepChoiceOrder(edited: Question, original: Question): Question {
  const originalIds = original.choices.map(choice => choice.id);
  const kept = originalIds.flatMap(id =>
    edited.choices.filter(choice => choice.id === id),
  );
  const added = edited.choices.filter(({ id }) => !originalIds.includes(id));
  return { ...edited, choices: [...kept, ...added] };
}

export function useAttempt(
  quizId: string,
  { attemptId, questions }: StartedAttempt,
): RunningAttempt {
  const { playHaptic } = useServices();
  const [shuffledQuestions] = useState(() => {
    const random = createSeededRandom(attemptId);
    return questions.map(question => ({
      ...question,
      choices: shuffleItems(question.choices, random),
    }));
  });
  const [questionIndex, setQuestionIndex] = useState(0);
  const [pickedChoices, setPickedChoices] = useState<Choice[]>([]);
  const answerWrite = useRef<Promise<boolean> | null>(null);
  const recording = useWrite((repository, choice: Choice) =>
    repository.recordAnswer({
      attemptId,
      questionId: choice.questionId,
      choiceId: choice.id,
      correct: choice.isCorrect,
    }),
  );

  const snapshot = questions[questionIndex];
  const pickedChoice: Choice | undefined = pickedChoices[questionIndex];
  const stored = useQuiz(quizId).data?.questions.find(
    ({ id }) => id === snapshot.id,
  );
  const isQuestionEdited =
    pickedChoice !== undefined &&
    stored !== undefined &&
    JSON.stringify(stored) !== JSON.stringify(snapshot);

  /** Shows the feedback at once, and withdraws it if the write fails. */
  async function recordChoice(choice: Choice): Promise<boolean> {
    setPickedChoices([...pickedChoices, choice]);
    playHaptic(choice.isCorrect ? 'correct' : 'incorrect');
    const { isDone } = await recording.run(choice);
    if (!isDone) {
      setPickedChoices(pickedChoices);
      answerWrite.current = null;
    }
    return isDone;
  }

  return {
    questionIndex,
    question: isQuestionEdited
      ? keepChoiceOrder(stored, shuffledQuestions[questionIndex])
      : shuffledQuestions[questionIndex],
    isQuestionEdited,
    pickedChoice,
    missedQuestionIds: pickedChoices
      .filter(choice => !choice.isCorrect)
      .map(choice => choice.questionId),
    answerQuestion: choice => {
      answerWrite.current ??= recordChoice(choice);
    },
    waitUntilAnswerSaved: async () => (await answerWrite.current) === true,
    showNextQuestion: () => {
      answerWrite.current = null;
      setQuestionIndex(questionIndex + 1);
    },
  };
}
