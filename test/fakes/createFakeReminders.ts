import type { DailyReminder } from '../../src/services/DeviceServices';

export function createFakeReminders() {
  const reminders = {
    isPermitted: true,
    scheduled: null as DailyReminder | null,
    requestPermission: jest.fn(async () => reminders.isPermitted),
    hasPermission: async () => reminders.isPermitted,
    scheduleReminder: jest.fn(async (reminder: DailyReminder) => {
      reminders.scheduled = reminder;
    }),
    async cancelReminder() {
      reminders.scheduled = null;
    },
    openSystemSettings: jest.fn(async () => {}),
  };
  return reminders;
}
