import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The share of the row, in percent, that the children's minimum widths fill. */
const FILLED_WIDTH_PCT = 88;

interface Props {
  children: ReactNode;
  gap?: number;
}

/** Columns of about equal width that stack when their text no longer fits. */
export function WrappingRow({
  children,
  gap = SPACING.md,
}: Props): ReactElement {
  const cells = Children.toArray(children);
  const minWidth = `${FILLED_WIDTH_PCT / cells.length}%` as const;
  return (
    <View style={[styles.row, { gap }]}>
      {cells.map((cell, index) => (
        <View key={index} style={[styles.cell, { minWidth }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
