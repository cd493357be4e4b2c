import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { SqlDriver } from '../database/SqlDriver';
import type { Language, ThemeMode } from '../domain/entities';
import type { ByteSource, TextExtractor } from '../extraction/TextExtractor';

/** The app's temporary copy of a file that the learner chose. */
export interface LocalFile extends ByteSource {
  /** Null when the platform supplies no name, as "Open with" may. */
  name: string | null;
  deleteCopy(): Promise<void>;
}

export interface FileService {
  /**
   * Opens the system picker; resolves with null when the learner cancels.
   * `document` accepts PDF, DOCX, TXT and JSON (a shared quiz); `backup`
   * accepts JSON.
   */
  pickFile(purpose: 'document' | 'backup'): Promise<LocalFile | null>;
  /**
   * Delivers each file opened with the app once, including the one that
   * launched it. Returns the function that unsubscribes.
   */
  subscribeToIncomingFiles(
    onFile: (file: LocalFile) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Deletes the copies and exports that earlier launches left behind. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

/**
 * Each method writes the file and opens the share sheet. It resolves once the
 * sheet is requested, because a sheet's own result may never arrive.
 */
export interface ShareService {
  sharePdf(document: {
    fileName: string;
    html: string;
    paperSize: PaperSize;
  }): Promise<void>;
  shareTextFile(file: {
    fileName: string;
    mimeType: 'application/json' | 'text/plain';
    text: string;
  }): Promise<void>;
}

export interface DailyReminder {
  /** The next occurrence, in the future. It repeats daily from there. */
  firstTriggerAt: Date;
  title: string;
  body: string;
  channelName: string;
}

export interface ReminderService {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Opens the system settings where the learner can grant the permission. */
  openSystemSettings(): Promise<void>;
}

export interface LocaleService {
  /** The phone's language if the app supports it, otherwise English. */
  getPreferredLanguage(): Language;
  /** ISO 3166-1 alpha-2. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
}

export type HapticEffect = 'correct' | 'incorrect' | 'level-up' | 'selection';

export interface TimePickerProps {
  isVisible: boolean;
  /** 24-hour `HH:mm`, as is the argument of `onConfirm`. */
  time: string;
  language: Language;
  isDarkTheme: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface DeviceServices {
  openDatabase(): Promise<SqlDriver>;
  files: FileService;
  textExtractor: TextExtractor;
  sharing: ShareService;
  reminders: ReminderService;
  locale: LocaleService;
  /** Themes native views (keyboard, pickers), with `Appearance` on a phone. */
  applyThemeMode(mode: ThemeMode): void;
  moveScreenReaderFocus(view: View): void;
  playHaptic(effect: HapticEffect): void;
  getCurrentTime(): Date;
  createId(): string;
  TimePicker: ComponentType<TimePickerProps>;
}
