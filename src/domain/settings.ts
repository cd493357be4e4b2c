import {
  LANGUAGES,
  THEME_MODES,
  type Language,
  type Settings,
} from './entities';
import {
  DEFAULT_QUESTION_COUNT,
  MAX_REQUESTED_QUESTION_COUNT,
  MIN_REQUESTED_QUESTION_COUNT,
} from './limits';

const DEFAULT_REMINDER_TIME = '19:00';
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

export function createDefaultSettings(uiLanguage: Language): Settings {
  return {
    uiLanguage,
    themeMode: 'system',
    defaultQuestionCount: DEFAULT_QUESTION_COUNT,
    reminderEnabled: false,
    reminderTime: DEFAULT_REMINDER_TIME,
    hideAnswers: false,
  };
}

export function areSettingsValid(settings: Settings): boolean {
  const { defaultQuestionCount } = settings;
  return (
    LANGUAGES.includes(settings.uiLanguage) &&
    THEME_MODES.includes(settings.themeMode) &&
    Number.isInteger(defaultQuestionCount) &&
    defaultQuestionCount >= MIN_REQUESTED_QUESTION_COUNT &&
    defaultQuestionCount <= MAX_REQUESTED_QUESTION_COUNT &&
    TIME_OF_DAY.test(settings.reminderTime)
  );
}
