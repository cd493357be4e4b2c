import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShieldCheckIcon } from '../../components/icons';
import { IconText } from '../../components/IconText';

export function PrivacyLine(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconText
      icon={ShieldCheckIcon}
      text={t('import.privacy')}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', marginTop: 'auto', flexShrink: 0 },
});
