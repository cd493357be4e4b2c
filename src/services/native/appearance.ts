import { Appearance } from 'react-native';
import type { ThemeMode } from '../../domain/entities';

export function applyThemeMode(mode: ThemeMode): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
}
