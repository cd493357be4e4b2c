import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateLevel } from '../../domain/scoring';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Circle } from '../Circle';
import { TrophyIcon } from '../icons';
import { RiseIn } from '../RiseIn';
import { SparkBurst } from './SparkBurst';

const TROPHY_DIAMETER = 44;

function Banner({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  useEffect(() => services.playHaptic('level-up'), [services]);
  return (
    <RiseIn>
      <Card isFeatured accessible style={styles.banner}>
        <View style={styles.trophy}>
          <SparkBurst />
          <Circle
            diameter={TROPHY_DIAMETER}
            icon={TrophyIcon}
            background="highlight"
            foreground="onHighlight"
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="subheading" color="onFeature">
            {t('result.levelUp')}
          </AppText>
          <AppText variant="detail" color="onFeatureSecondary">
            {t('result.levelReached', { level })}
          </AppText>
        </View>
      </Card>
    </RiseIn>
  );
}

interface Props {
  /** Includes `xpEarned`. */
  totalXp: number;
  xpEarned: number;
}

/** Renders nothing unless `xpEarned` raised the level. */
export function LevelUpBanner({
  totalXp,
  xpEarned,
}: Props): ReactElement | null {
  const level = calculateLevel(totalXp);
  return level > calculateLevel(totalXp - xpEarned) ? (
    <Banner level={level} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  trophy: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
