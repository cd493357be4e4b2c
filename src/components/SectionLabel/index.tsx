import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs },
});
