import type { Language } from '../../domain/entities';
import type { LanguageModule } from './types';

const IMPORTERS: Record<
  Language,
  () => Promise<{ LANGUAGE_MODULE: LanguageModule }>
> = {
  en: () => import('./en'),
  es: () => import('./es'),
  fr: () => import('./fr'),
  de: () => import('./de'),
};

/** Evaluates the tables of `language` only. */
export async function loadLanguage(
  language: Language,
): Promise<LanguageModule> {
  return (await IMPORTERS[language]()).LANGUAGE_MODULE;
}
