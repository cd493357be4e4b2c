import { act, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { App } from '../../App';
import { useDialogStore } from '../../src/store/dialogStore';
import { useImportDraftStore } from '../../src/store/importDraftStore';
import { useReminderHintStore } from '../../src/store/reminderHintStore';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';

/** Longer than any transition, and shorter than a toast. */
const SETTLE_DURATION_MS = 600;
const TIMER_STEP_MS = 100;

/** React Native prints this when react-native-modal first opens a dialog. */
const MODAL_DEPRECATION_WARNING = /^InteractionManager has been deprecated/;

/** A new device for each test of the importing file. */
export let device: FakeDevice;

const consoleMessages: string[] = [];
const appStateListeners = new Set<(state: string) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

beforeEach(async () => {
  // Timers advance only on request, so no result depends on the machine's load.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  for (const method of ['error', 'warn', 'log'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  device = await createFakeDevice();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});

/** Returns and clears the console output. Output left over fails the test. */
export function takeConsoleMessages() {
  return consoleMessages
    .splice(0)
    .filter(message => !MODAL_DEPRECATION_WARNING.test(message));
}

export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}

/** Advances in steps, because React renders only when an `act` scope ends. */
export async function advanceTimers(durationMs = SETTLE_DURATION_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

/** Runs `trigger`, then the promises, timers and renders that follow from it. */
export async function runAndSettle(trigger: () => unknown) {
  await act(async () => {
    await trigger();
  });
  await advanceTimers();
}

export async function renderApp() {
  // Module state does not outlive the process on a phone.
  for (const store of [
    useDialogStore,
    useImportDraftStore,
    useReminderHintStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
  render(<App services={device.services} />);
  await advanceTimers();
}

/** Kills the app and launches it on the same database. */
export async function restartApp() {
  await screen.unmountAsync();
  await renderApp();
}

export function returnToForeground() {
  return runAndSettle(() =>
    appStateListeners.forEach(listener => listener('active')),
  );
}

/** Android calls the newest listener first, until one handles the press. */
export function pressSystemBack() {
  return runAndSettle(() =>
    [...backListeners].reverse().some(listener => listener()),
  );
}
