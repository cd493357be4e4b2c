import type { Progress } from '../../src/domain/entities';
import { updateSingleton } from '../../src/database/tables';
import { documentExtractor } from '../../src/extraction/documentExtractor';
import { createRepositoryHarness } from '../support/repositoryHarness';
import { createFakeFiles } from './createFakeFiles';
import { createFakeReminders } from './createFakeReminders';
import { createFaultyDriver } from './createFaultyDriver';
import { FakeTimePicker } from './FakeTimePicker';

let idCount = 0;

/**
 * An English phone in Britain at local noon on 2026-03-10. `services` goes to
 * the app; the repository harness prepares and inspects the same database.
 */
export async function createFakeDevice() {
  const harness = await createRepositoryHarness();
  const database = createFaultyDriver(harness.driver);
  let now = new Date('2026-03-10T12:00');

  const services = {
    openDatabase: jest.fn(async () => database),
    files: createFakeFiles(),
    textExtractor: documentExtractor,
    sharing: {
      sharePdf: jest.fn(async _document => {}),
      shareTextFile: jest.fn(async _file => {}),
    },
    reminders: createFakeReminders(),
    locale: {
      getPreferredLanguage: jest.fn(() => 'en'),
      getCountryCode: jest.fn(() => 'GB'),
      uses24HourClock: jest.fn(() => true),
    },
    applyThemeMode: jest.fn(),
    moveScreenReaderFocus: jest.fn(),
    playHaptic: jest.fn(),
    getCurrentTime: () => now,
    createId: () => `app-id-${(idCount += 1)}`,
    TimePicker: FakeTimePicker,
  };

  return {
    ...harness,
    services,
    database,
    /** `time` is local unless it has an offset. */
    setTime(time: string) {
      now = new Date(time);
      harness.setTime(time);
    },
    async setProgress(changes: Partial<Progress>) {
      const progress = await harness.repository.getProgress();
      await updateSingleton(harness.driver, 'progress', {
        ...progress,
        ...changes,
      });
    },
    /** The quiz that was created or studied last, with its questions. */
    async getLatestQuiz() {
      const [{ id }] = await harness.repository.listQuizzes();
      return harness.repository.getQuiz(id);
    },
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
