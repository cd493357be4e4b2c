import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { SectionLabel } from '../SectionLabel';

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
  label: string;
}

export function Section({ label, children, onLayout }: Props): ReactElement {
  return (
    <View style={styles.section} onLayout={onLayout}>
      <SectionLabel text={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
