import { v4 as createUuid } from 'uuid';
import { documentExtractor } from '../../extraction/documentExtractor';
import type { DeviceServices } from '../DeviceServices';
import { applyThemeMode } from './appearance';
import { pickFile } from './documentPicker';
import { playHaptic } from './haptics';
import { subscribeToIncomingFiles } from './incomingFiles';
import { localeService } from './localeService';
import { NativeTimePicker } from './NativeTimePicker';
import { reminderService } from './reminderService';
import { moveScreenReaderFocus } from './screenReader';
import { shareService } from './shareService';
import { openDatabase } from './sqliteDatabase';
import { deleteTemporaryFiles } from './temporaryFiles';

export const nativeServices: DeviceServices = {
  openDatabase,
  files: { pickFile, subscribeToIncomingFiles, deleteTemporaryFiles },
  textExtractor: documentExtractor,
  sharing: shareService,
  reminders: reminderService,
  locale: localeService,
  applyThemeMode,
  moveScreenReaderFocus,
  playHaptic,
  getCurrentTime: () => new Date(),
  createId: () => createUuid(),
  TimePicker: NativeTimePicker,
};
