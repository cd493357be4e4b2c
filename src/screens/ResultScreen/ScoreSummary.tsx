import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import type { Attempt } from '../../domain/entities';
import { createSeededRandom, shuffleItems } from '../../domain/random';
import { calculateScorePct, getScoreTier } from '../../domain/scoring';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DURATION_MS, SPACING } from '../../theme/tokens';

const RING_DIAMETER = 156;

function CountingPercent({ target }: { target: number }): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(0);
  const animatedValue = useSharedValue(0);
  useEffect(() => {
    animatedValue.set(withTiming(target, { duration: DURATION_MS.slow }));
  }, [animatedValue, target]);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    rounded => scheduleOnRN(setValue, rounded),
  );
  return (
    <AppText variant="display" isScaleCapped>
      {t('common.percent', { value })}
    </AppText>
  );
}

export function ScoreSummary({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const { correct, total } = attempt;
  const scorePct = calculateScorePct(correct, total);
  const [message] = shuffleItems(
    t(`result.messages.${getScoreTier(scorePct)}`, { returnObjects: true }),
    createSeededRandom(attempt.id),
  );
  const label = t('result.scoreLabel', { correct, total, value: scorePct });
  useAnnouncement(`${label}. ${message}`);
  return (
    <View style={styles.summary}>
      <ProgressRing
        diameter={RING_DIAMETER}
        fraction={scorePct / 100}
        label={label}
      >
        <CountingPercent target={scorePct} />
        <AppText color="secondaryText" isScaleCapped>
          {t('common.ratio', { part: correct, total })}
        </AppText>
      </ProgressRing>
      <AppText role="heading" variant="title" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginTop: SPACING.sm },
});
