import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemeMode } from '../domain/entities';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

interface Props {
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
