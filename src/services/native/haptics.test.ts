import { TurboModuleRegistry } from 'react-native';

const nativeTrigger = jest.fn();
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValue({ trigger: nativeTrigger } as never);
const { playHaptic } = require('./haptics');

describe('playHaptic', () => {
  it.each([
    ['correct', 'notificationSuccess'],
    ['incorrect', 'notificationError'],
    ['level-up', 'impactHeavy'],
    ['selection', 'selection'],
  ])("plays %s as %s, subject to the phone's setting", (effect, type) => {
    playHaptic(effect);
    expect(nativeTrigger).toHaveBeenLastCalledWith(type, {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    });
  });
});
