import { confirmAction } from '../../components/dialogs';
import { LanguagesIcon } from '../../components/icons';
import type { Language } from '../../domain/entities';
import type { Translate } from '../../i18n/createI18n';
import { CancellationError } from '../../tasks/TimeSlicer';

/** Asks the learner when the text is clearly not in `selectedLanguage`. */
export async function resolveContentLanguage(
  selectedLanguage: Language,
  detectedLanguage: Language | 'other' | null,
  t: Translate,
): Promise<Language> {
  if (detectedLanguage === null || detectedLanguage === selectedLanguage) {
    return selectedLanguage;
  }

  if (detectedLanguage === 'other') {
    const shouldContinue = await confirmAction({
      icon: LanguagesIcon,
      title: t('generation.otherLanguageTitle'),
      message: t('generation.otherLanguageMessage'),
      confirmLabel: t('generation.continueAnyway'),
    });
    if (!shouldContinue) {
      throw new CancellationError();
    }
    return selectedLanguage;
  }

  const names = {
    detected: t(`languages.${detectedLanguage}`),
    selected: t(`languages.${selectedLanguage}`),
  };
  const shouldSwitch = await confirmAction({
    icon: LanguagesIcon,
    title: t('generation.mismatchTitle', names),
    message: t('generation.mismatchMessage', names),
    confirmLabel: t('generation.useDetected', names),
    cancelLabel: t('generation.keepSelected', names),
  });
  if (shouldSwitch === undefined) {
    throw new CancellationError();
  }
  return shouldSwitch ? detectedLanguage : selectedLanguage;
}
