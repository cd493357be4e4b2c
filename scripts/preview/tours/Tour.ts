import type { NewQuiz } from '../../../src/database/Repository';
import type { PreviewSession } from '../PreviewSession';

export interface TourContext {
  session: PreviewSession;
  /** The most studied quiz of the seed data. */
  quiz: NewQuiz;
  /** The query string that seeds the library with `quiz`. */
  seedQuery: string;
  /** Called once in each state, after its animations have ended. */
  visitState(name: string): Promise<void>;
}

/** Drives a fresh install through a group of screens and states. */
export type Tour = (context: TourContext) => Promise<void>;

export function getQuizRowName(quiz: NewQuiz): RegExp {
  return new RegExp(`^${quiz.title} `);
}

export async function openSeededQuiz({
  session,
  quiz,
  seedQuery,
}: TourContext): Promise<void> {
  await session.launchApp(seedQuery);
  await session.pressButton(getQuizRowName(quiz));
  await session.getButton(session.t('quiz.start')).waitFor();
}
