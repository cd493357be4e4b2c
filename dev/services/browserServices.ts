import { LANGUAGES } from '../../src/domain/entities';
import { documentExtractor } from '../../src/extraction/documentExtractor';
import type {
  DeviceServices,
  LocaleService,
  ReminderService,
} from '../../src/services/DeviceServices';
import { browserFiles } from './browserFiles';
import { browserSharing } from './browserSharing';
import { BrowserTimePicker } from './BrowserTimePicker';
import { openBrowserDatabase } from './openBrowserDatabase';

const browserLocale = new Intl.Locale(navigator.language).maximize();

const locale: LocaleService = {
  getPreferredLanguage: () =>
    LANGUAGES.find(language => language === browserLocale.language) ?? 'en',
  getCountryCode: () => browserLocale.region ?? 'US',
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};

/** The permission is the browser's own; a scheduled reminder is only logged. */
const reminders: ReminderService = {
  requestPermission: async () =>
    (await Notification.requestPermission()) === 'granted',
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state ===
    'granted',
  scheduleReminder: async reminder =>
    console.info('Reminder scheduled', reminder),
  cancelReminder: async () => console.info('Reminder cancelled'),
  openSystemSettings: async () => console.info('System settings requested'),
};

export const browserServices: DeviceServices = {
  openDatabase: openBrowserDatabase,
  files: browserFiles,
  textExtractor: documentExtractor,
  sharing: browserSharing,
  reminders,
  locale,
  applyThemeMode: mode => {
    document.documentElement.style.colorScheme =
      mode === 'system' ? 'light dark' : mode;
  },
  moveScreenReaderFocus: view => view.focus(),
  playHaptic: effect => console.debug(`Haptic effect: ${effect}`),
  getCurrentTime: () => new Date(),
  createId: () => crypto.randomUUID(),
  TimePicker: BrowserTimePicker,
};
