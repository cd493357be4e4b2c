import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { LIGHT_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const HEIGHT = 190;
const COMPACT_HEIGHT = 104;
const ASPECT_RATIO = 210 / HEIGHT;

/** A highlighted page with a quiz card in front of it. */
export function DocumentIllustration(): ReactElement {
  const height = useIsShortWindow() ? COMPACT_HEIGHT : HEIGHT;
  const { colors, isDark } = useTheme();
  const { feature, featureTrack, highlight, flame } = colors;
  return (
    <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 210 190">
      <Circle cx={105} cy={95} r={92} fill={colors.surface} opacity={0.75} />
      <G transform="rotate(-8 74 84)" stroke={feature} strokeLinecap="round">
        <Rect
          x={20}
          y={16}
          width={108}
          height={138}
          rx={13}
          fill={LIGHT_COLORS.surface}
          strokeWidth={3}
        />
        <Rect
          x={32}
          y={70}
          width={64}
          height={17}
          rx={4}
          fill={highlight}
          strokeWidth={0}
        />
        <Path
          d="M37 40h50M37 59h74M37 78.5h54M37 98h74M37 117h36"
          strokeWidth={4}
        />
      </G>
      <G transform="rotate(7 152 128)" strokeLinecap="round">
        <Rect
          x={100}
          y={80}
          width={102}
          height={94}
          rx={14}
          fill={feature}
          stroke={isDark ? featureTrack : feature}
          strokeWidth={2}
        />
        <Circle cx={121} cy={103} r={8} fill={featureTrack} />
        <Circle cx={121} cy={127} r={8} fill={highlight} />
        <Circle cx={121} cy={151} r={8} fill={featureTrack} />
        <Path
          d="M117 127l3 3 5-6"
          stroke={feature}
          strokeWidth={2.2}
          fill="none"
        />
        <Path
          d="M139 103h40M139 151h28"
          stroke={featureTrack}
          strokeWidth={5}
        />
        <Path d="M139 127h48" stroke={highlight} strokeWidth={5} />
      </G>
      <Path
        d="M172 24q2 14 16 16-14 2-16 16-2-14-16-16 14-2 16-16z"
        fill={flame}
      />
    </Svg>
  );
}
