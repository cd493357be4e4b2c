import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceType } from '../../domain/entities';
import { SOURCE_TYPE_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FileTextIcon } from '../icons';

interface Props {
  /** Null for a file that is not, or not yet known to be, a document. */
  sourceType: SourceType | null;
}

export function FileTypeIcon({ sourceType }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = sourceType
    ? SOURCE_TYPE_COLORS[sourceType]
    : { foreground: colors.secondaryText, background: colors.mutedSurface };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <FileTextIcon size={SIZE.icon} color={foreground} />
      {sourceType && (
        <AppText
          variant="badge"
          isScaleCapped
          style={[styles.extension, { color: foreground }]}
        >
          {sourceType.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  extension: { fontSize: 10, lineHeight: 12, marginTop: 2 },
});
