import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { registerBackgroundHandler, reminderService } from './reminderService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AuthorizationStatus: { AUTHORIZED: 1, PROVISIONAL: 2 },
  RepeatFrequency: { DAILY: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notifeeMock = jest.mocked(notifee);
const REMINDER = {
  firstTriggerAt: new Date(5_000_000),
  title: 'Time to study',
  body: 'Keep your streak',
  channelName: 'Daily reminder',
};

function mockAuthorizationStatus(authorizationStatus: number) {
  notifeeMock.requestPermission.mockResolvedValue({
    authorizationStatus,
  } as never);
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as never);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 1_000_000 });
});
afterEach(() => jest.useRealTimers());

describe.each(['requestPermission', 'hasPermission'] as const)('%s', method => {
  it.each([
    ['undetermined', false, -1],
    ['denied', false, 0],
    ['authorized', true, 1],
    ['provisional', true, 2],
  ])('maps %s to %s', async (_name, expected, status) => {
    mockAuthorizationStatus(status);
    expect(await reminderService[method]()).toBe(expected);
  });

  it('is false when only the Android channel is blocked', async () => {
    mockAuthorizationStatus(1);
    notifeeMock.isChannelBlocked.mockResolvedValue(true);
    expect(await reminderService[method]()).toBe(false);
  });
});

describe('scheduleReminder', () => {
  it('repeats daily with an inexact alarm', async () => {
    await reminderService.scheduleReminder(REMINDER);
    expect(notifeeMock.createTriggerNotification.mock.calls[0][1]).toEqual({
      type: 0,
      timestamp: 5_000_000,
      repeatFrequency: 1,
      alarmManager: { type: 1 },
    });
  });

  it('shows the text in a notification that opens the app', async () => {
    await reminderService.scheduleReminder(REMINDER);
    expect(
      notifeeMock.createTriggerNotification.mock.calls[0][0],
    ).toMatchObject({
      id: 'daily-reminder',
      title: 'Time to study',
      body: 'Keep your streak',
      android: {
        channelId: 'daily-reminder',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  it('names the channel in the interface language', async () => {
    await reminderService.scheduleReminder({
      ...REMINDER,
      channelName: 'Rappel',
    });
    expect(notifeeMock.createChannel.mock.calls[0][0]).toMatchObject({
      id: 'daily-reminder',
      name: 'Rappel',
    });
  });

  it('moves a trigger that has just passed into the future', async () => {
    await reminderService.scheduleReminder({
      ...REMINDER,
      firstTriggerAt: new Date(999_990),
    });
    expect(
      notifeeMock.createTriggerNotification.mock.calls[0][1],
    ).toMatchObject({ timestamp: 1_001_000 });
  });

  it('rejects when scheduling fails', async () => {
    notifeeMock.createTriggerNotification.mockRejectedValue(
      new Error('native'),
    );
    await expect(reminderService.scheduleReminder(REMINDER)).rejects.toThrow(
      'native',
    );
  });
});

describe('cancelReminder', () => {
  it('cancels the scheduled notification', async () => {
    await reminderService.cancelReminder();
    expect(notifeeMock.cancelTriggerNotification).toHaveBeenCalledWith(
      'daily-reminder',
    );
  });
});

describe('openSystemSettings', () => {
  it('opens the notification settings on Android', async () => {
    Platform.OS = 'android';
    await reminderService.openSystemSettings();
    expect(notifeeMock.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings on iOS", async () => {
    Platform.OS = 'ios';
    await reminderService.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('registerBackgroundHandler', () => {
  it('registers an asynchronous handler', async () => {
    registerBackgroundHandler();
    const [handler] = notifeeMock.onBackgroundEvent.mock.calls[0];
    await expect(handler({} as never)).resolves.toBeUndefined();
  });
});
