import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { version } from '../../../package.json';
import { InfoIcon, ScaleIcon, ShieldCheckIcon } from '../../components/icons';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { scrollContentStyle } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTitleBar } from '../../components/TabTitleBar';
import { LANGUAGES, THEME_MODES } from '../../domain/entities';
import {
  useSettings,
  useUpdateSettings,
} from '../../hooks/queries/useSettings';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import type { RootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { DataRows } from './DataRows';
import { StudyRows } from './StudyRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <TabTitleBar title={t('settings.title')} />
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          scrollContentStyle,
          { paddingBottom: useTabBarInset() },
        ]}
      >
        <SegmentedControl
          label={t('settings.language')}
          values={LANGUAGES}
          selectedValue={settings.uiLanguage}
          getLabel={language => LANGUAGE_NAMES[language]}
          onSelect={uiLanguage => updateSettings({ uiLanguage })}
        />
        <SegmentedControl
          label={t('settings.appearance')}
          values={THEME_MODES}
          selectedValue={settings.themeMode}
          getLabel={mode => t(`settings.themes.${mode}`)}
          onSelect={themeMode => updateSettings({ themeMode })}
        />
        <Section label={t('settings.studying')}>
          <StudyRows />
        </Section>
        <Section label={t('settings.data')}>
          <DataRows />
          <IconText
            icon={ShieldCheckIcon}
            text={t('settings.privacy')}
            style={styles.privacyNote}
          />
        </Section>
        <Section label={t('settings.about')}>
          <RowGroup>
            <ListRow
              icon={ScaleIcon}
              title={t('settings.licences')}
              onPress={() => navigation.navigate('Licences')}
            />
            <ListRow
              icon={InfoIcon}
              title={t('settings.version', { version })}
            />
          </RowGroup>
        </Section>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { gap: SPACING.md, padding: SPACING.xs },
});
