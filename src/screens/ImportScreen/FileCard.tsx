import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FileTypeIcon } from '../../components/FileTypeIcon';
import { PressableSurface } from '../../components/PressableSurface';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { LocalFile } from '../../services/DeviceServices';
import type { FileContent } from '../../store/importDraftStore';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface Props {
  file: LocalFile;
  content: FileContent;
  isBusy: boolean;
  onChange(): void;
}

export function FileCard({
  file,
  content,
  isBusy,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const info = content.kind === 'document' ? content.info : null;
  const details = [
    formatFileSize(file.size, t),
    info?.pageCount && t('import.pageCount', { count: info.pageCount }),
  ];
  return (
    <Card style={styles.card}>
      <FileTypeIcon sourceType={info?.sourceType ?? null} />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={3}>
          {file.name ?? t('import.unnamedFile')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <PressableSurface
        aria-label={t('import.changeFileLabel')}
        aria-busy={isBusy}
        onPress={() => onChange()}
        style={styles.change}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <AppText variant="label" isScaleCapped style={styles.link}>
            {t('import.changeFile')}
          </AppText>
        )}
      </PressableSurface>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  change: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
