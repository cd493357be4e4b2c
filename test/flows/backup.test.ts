import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { serializeBackup } from '../../src/export/backupFile';
import { TimeSlicer } from '../../src/tasks/TimeSlicer';
import { createFakeFile } from '../fakes/createFakeFiles';
import { device, takeConsoleMessages } from '../support/renderApp';
import { readFixture } from '../support/studyDocuments';
import {
  getRow,
  getHeading,
  getSwitch,
  openTab,
  pickFile,
  press,
  renderTab,
  WRITE_FAILURE_MESSAGE,
} from '../support/userActions';

/** Another phone's backup: "Geology", with 4 questions, 1 attempt and 50 XP. */
async function createBackupText(settings = {}) {
  const oldDevice = await createFakeDevice();
  const quiz = await oldDevice.addQuiz(4, { title: 'Geology' });
  await oldDevice.completeQuiz(quiz.id, 3);
  await oldDevice.repository.updateSettings(settings);
  const backup = await oldDevice.repository.createBackup();
  return serializeBackup(backup, new TimeSlicer());
}

function pickBackup(text: string) {
  return pickFile(createFakeFile('Backup.json', text), 'Restore');
}

describe('Back up', () => {
  it('shares a dated JSON file that restores a deleted quiz', async () => {
    const quiz = await device.addQuiz();
    await renderTab('Settings');
    await press('Back up');
    const [{ fileName, text }] =
      device.services.sharing.shareTextFile.mock.lastCall;
    await device.repository.deleteQuiz(quiz.id);

    await pickBackup(text);
    await press('Restore');

    expect(fileName).toBe('Pagelight backup 2026-03-10.json');
    expect(await device.getLatestQuiz()).toEqual(quiz);
  });

  it('shows a toast when the file cannot be written', async () => {
    device.services.sharing.shareTextFile.mockRejectedValue(
      new Error('ENOSPC'),
    );
    await renderTab('Settings');

    await press('Back up');

    expect(screen.getByText(/^The file could not be made/)).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });
});

describe('Restore', () => {
  it('says what it will add, and adds nothing on Cancel', async () => {
    await renderTab('Settings');

    await pickBackup(await createBackupText());
    expect(
      screen.getByText(/^It adds 1 quiz with 4 questions and 1 attempt\./),
    ).toBeOnTheScreen();
    await press('Cancel');

    expect(await device.repository.listQuizzes()).toEqual([]);
  });

  it('adds to what is on the phone', async () => {
    await device.addQuiz();
    await renderTab('Settings');

    await pickBackup(await createBackupText());
    await press('Restore');
    await openTab('Library');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(getRow('Geology')).toHaveTextContent(/4 questions · Today75%/);
    expect(screen.getByText('Cell biology')).toBeOnTheScreen();
  });

  it('has nothing to add the second time', async () => {
    const text = await createBackupText();
    await renderTab('Settings');
    await pickBackup(text);
    await press('Restore');

    await pickBackup(text);

    expect(getHeading('Nothing new to restore')).toBeOnTheScreen();
    expect(
      screen.getByText(/1 quiz is already here and is skipped\./),
    ).toBeOnTheScreen();
  });

  it('applies the settings to an empty library, with the reminder off', async () => {
    await renderTab('Settings');

    await pickBackup(
      await createBackupText({ uiLanguage: 'de', reminderEnabled: true }),
    );
    await press('Restore');

    expect(getSwitch('Tägliche Erinnerung')).not.toBeChecked();
  });

  it('deletes the copy of the file', async () => {
    const file = createFakeFile('Backup.json', await createBackupText());
    await renderTab('Settings');

    await pickFile(file, 'Restore');
    await press('Restore');

    expect(file.isDeleted).toBe(true);
  });

  it('changes nothing when a statement fails midway', async () => {
    await renderTab('Settings');
    const tablesBefore = await device.readTables();
    await pickBackup(await createBackupText());
    device.database.failStatements(/INSERT INTO attempts/);

    await press('Restore');

    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(await device.readTables()).toEqual(tablesBefore);
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });

  it.each([
    [
      'This Pagelight file is damaged',
      readFixture('backup/version-1.json').slice(0, 2000),
    ],
    [
      'This file is from a newer Pagelight',
      '{"format":"pagelight","version":2}',
    ],
    ['This is not a Pagelight backup', '{"name":"another app"}'],
    ['This is a shared quiz', readFixture('backup/shared-quiz-version-1.json')],
  ])('says "%s"', async (title, text) => {
    await renderTab('Settings');

    await pickBackup(text);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const file = createFakeFile('Huge.json', '{}');
    file.size = 201 * 1024 * 1024;
    await renderTab('Settings');

    await pickFile(file, 'Restore');

    expect(getHeading('This file is larger than 200 MB')).toBeOnTheScreen();
    expect(file.readRange).not.toHaveBeenCalled();
  });
});
