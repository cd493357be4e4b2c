import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { ProgressBar } from '../ProgressBar';

interface Props {
  /** 1-based. */
  position: number;
  total: number;
}

export function StudyTopBar({ position, total }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={XIcon}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.progress}>
        <ProgressBar
          fraction={position / total}
          label={t('common.positionLabel', { position, total })}
        />
      </View>
      <AppText variant="label">
        {t('common.ratio', { part: position, total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.choice,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  progress: { flex: 1 },
});
