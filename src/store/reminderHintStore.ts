import { create } from 'zustand';

/** Whether Settings explains that the notification permission is missing. */
export const useReminderHintStore = create(() => ({ isVisible: false }));
