import { Appearance } from 'react-native';
import { applyThemeMode } from './appearance';

describe('applyThemeMode', () => {
  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ] as const)('applies %s as the color scheme %s', (mode, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    applyThemeMode(mode);
    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  });
});
