import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface Props {
  title: string;
  children?: ReactNode;
}

export function TabTitleBar({ title, children }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="display" isScaleCapped>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.choice,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
