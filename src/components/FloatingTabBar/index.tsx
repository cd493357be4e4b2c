import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';
import { RiseIn } from '../RiseIn';

const ACTIVE_CIRCLE_DIAMETER = 52;
/** VoiceOver has no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  return (
    <View style={[styles.anchor, { paddingBottom: bottom }]}>
      {/* Hides the content that scrolls past the bar's lower edge. */}
      <View
        style={[
          styles.mask,
          {
            height: bottom + SIZE.tabBar / 2,
            backgroundColor: colors.backgroundBottom,
          },
        ]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        ]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key].options;
          const isActive = index === state.index;
          const icon = tabBarIcon?.({
            focused: isActive,
            color: isActive ? colors.surface : colors.text,
            size: SIZE.largeIcon,
          });
          return (
            <PressableSurface
              key={route.key}
              role={TAB_ROLE}
              testID="tab"
              aria-label={title}
              aria-selected={isActive}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {isActive ? (
                <RiseIn
                  distance={SPACING.sm}
                  style={[styles.circle, { backgroundColor: colors.text }]}
                >
                  {icon}
                </RiseIn>
              ) : (
                <>
                  {icon}
                  <AppText variant="caption" isScaleCapped numberOfLines={1}>
                    {title}
                  </AppText>
                </>
              )}
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  mask: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    height: SIZE.tabBar,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.tabBar,
    boxShadow: SHADOW.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  circle: {
    width: ACTIVE_CIRCLE_DIAMETER,
    height: ACTIVE_CIRCLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
