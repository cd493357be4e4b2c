import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AttemptOutcome, StartedAttempt } from '../database/Repository';

export type TabParams = {
  Library: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type DeckSource =
  | { kind: 'quiz'; quizId: string }
  | { kind: 'due' }
  | { kind: 'weakest' };

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Import: { shouldOpenPicker: true } | undefined;
  Generation: undefined;
  QuizDetail: {
    quizId: string;
    /** Set when an import made fewer questions than requested. */
    shortfallCount?: number;
  };
  QuestionEditor: {
    quizId: string;
    /** Null adds a question. */
    questionId: string | null;
    isAttemptRunning?: boolean;
  };
  QuizRunner: { quizId: string; attempt: StartedAttempt };
  Result: { outcome: AttemptOutcome; missedQuestionIds: string[] };
  Flashcards: DeckSource;
  Licences: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParams>;

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;
