import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language, ThemeMode } from '../domain/entities';
import { createI18n } from '../i18n/createI18n';
import { ThemeProvider } from '../theme/ThemeProvider';

interface Props {
  language: Language;
  themeMode: ThemeMode;
  children: ReactNode;
}

export function AppearanceProvider({
  language,
  themeMode,
  children,
}: Props): ReactElement {
  // Derived in render, so no frame shows the previous language.
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={themeMode}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
