import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { createMemoryDriver } from '../fakes/createMemoryDriver';
import { WRITE_STATEMENTS } from '../fakes/createFaultyDriver';
import {
  advanceTimers,
  device,
  renderApp,
  restartApp,
  returnToForeground,
  takeConsoleMessages,
} from '../support/renderApp';
import { createHistoryFile } from '../support/studyDocuments';
import {
  getField,
  getHeading,
  getSwitch,
  openQuiz,
  openTab,
  pickFile,
  press,
  renderTab,
  typeText,
} from '../support/userActions';

describe('the language', () => {
  it('follows the phone on the first launch', async () => {
    device.services.openDatabase.mockResolvedValue(await createMemoryDriver());
    device.services.locale.getPreferredLanguage.mockReturnValue('fr');

    await renderApp();

    expect(getHeading('Bibliothèque')).toBeOnTheScreen();
  });

  it('is remembered after a restart', async () => {
    await renderTab('Settings');
    await press('Español', 'radio');

    await restartApp();

    expect(getHeading('Biblioteca')).toBeOnTheScreen();
  });

  it('leaves quiz content as it is', async () => {
    await device.addQuiz();
    await renderTab('Settings');
    await press('Deutsch', 'radio');

    await openTab('Bibliothek');
    await openQuiz();

    expect(screen.getByText('3 Fragen')).toBeOnTheScreen();
    expect(screen.getByText('answer 1')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('follows the system by default', async () => {
    await renderTab('Settings');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(getHeading('Settings')).toHaveStyle({ color: '#000000' });
  });

  it('turns the screens and the native views dark', async () => {
    await renderTab('Settings');

    await press('Dark', 'radio');

    expect(getHeading('Settings')).toHaveStyle({ color: '#FFFFFF' });
    expect(device.services.applyThemeMode).toHaveBeenLastCalledWith('dark');
  });
});

describe('the default question count', () => {
  it('is what Import starts with', async () => {
    await renderTab('Settings');
    await typeText('Questions per quiz', '25');

    await openTab('Library');
    await press('Import');
    await pickFile(createHistoryFile(), 'Choose a file');

    expect(getField('Questions')).toHaveDisplayValue('25');
  });
});

describe('the information', () => {
  beforeEach(() => renderTab('Settings'));

  it('has the privacy note and the version', () => {
    expect(
      screen.getByText(/^Everything stays on this phone/),
    ).toBeOnTheScreen();
    expect(screen.getByText(`Pagelight ${version}`)).toBeOnTheScreen();
  });

  it('has the text of each licence', async () => {
    await press('Open-source licences');
    await press(/^Metropolis/);

    expect(screen.getByText(/public domain/)).toBeOnTheScreen();
  });
});

describe('turning the reminder on', () => {
  beforeEach(() => renderTab('Settings'));

  it('asks for permission only then', async () => {
    const { requestPermission } = device.services.reminders;
    expect(requestPermission).not.toHaveBeenCalled();

    await press('Daily reminder', 'switch');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('schedules it for the next 19:00', async () => {
    await press('Daily reminder', 'switch');

    expect(device.services.reminders.scheduled).toMatchObject({
      firstTriggerAt: new Date('2026-03-10T19:00'),
      title: 'Time to study',
    });
  });

  it('leaves the switch off with a hint if permission is denied', async () => {
    device.services.reminders.isPermitted = false;

    await press('Daily reminder', 'switch');

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(device.services.reminders.scheduled).toBeNull();
  });

  it('leads from the hint to the system settings', async () => {
    device.services.reminders.isPermitted = false;
    await press('Daily reminder', 'switch');

    await press('Open settings');

    expect(device.services.reminders.openSystemSettings).toHaveBeenCalled();
  });

  it('shows a toast if scheduling fails', async () => {
    device.services.reminders.scheduleReminder.mockRejectedValue(
      new Error('alarm limit'),
    );

    await press('Daily reminder', 'switch');

    expect(
      screen.getByText(/^The reminder could not be set/),
    ).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });
});

describe('an active reminder', () => {
  let reminders;

  beforeEach(async () => {
    reminders = device.services.reminders;
    await device.repository.updateSettings({ reminderEnabled: true });
    await renderTab('Settings');
  });

  it('moves to tomorrow for a time that has passed', async () => {
    await press(/^Reminder time/);
    await typeText('Time', '07:30');

    expect(screen.getByText('07:30')).toBeOnTheScreen();
    expect(reminders.scheduled.firstTriggerAt).toEqual(
      new Date('2026-03-11T07:30'),
    );
  });

  it('keeps its time when the picker is cancelled', async () => {
    await press(/^Reminder time/);
    await press('Cancel');

    expect(screen.getByText('19:00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Time')).toBeNull();
  });

  it('shows its time in the 12-hour form of the phone', async () => {
    device.services.locale.uses24HourClock.mockReturnValue(false);

    await restartApp();
    await openTab('Settings');

    expect(screen.getByText(/^7:00\spm$/i)).toBeOnTheScreen();
  });

  it('is cancelled when switched off', async () => {
    await press('Daily reminder', 'switch');

    expect(reminders.scheduled).toBeNull();
  });

  it('is rescheduled on return from the background', async () => {
    device.setTime('2026-03-12T20:00');

    await returnToForeground();

    expect(reminders.scheduled.firstTriggerAt).toEqual(
      new Date('2026-03-13T19:00'),
    );
  });

  it('is rescheduled in a new language', async () => {
    await press('Deutsch', 'radio');

    expect(reminders.scheduled.title).toBe('Zeit zum Lernen');
  });

  it('turns off with the hint once permission is revoked', async () => {
    reminders.isPermitted = false;

    await returnToForeground();

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(reminders.scheduled).toBeNull();
  });

  it('tries only once to turn off when that write fails', async () => {
    reminders.isPermitted = false;
    device.database.failStatements(WRITE_STATEMENTS);

    await returnToForeground();
    await advanceTimers(2000);

    expect(takeConsoleMessages()).toEqual([
      expect.stringMatching(/failed with Error$/),
    ]);
  });
});
