import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon } from '../icons';

interface Props {
  title?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function TopBar({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText role="heading" variant="heading" isScaleCapped>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.choice,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
