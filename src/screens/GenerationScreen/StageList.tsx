import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { CheckIcon } from '../../components/icons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  PIPELINE_STAGES,
  type PipelineStage,
} from '../../pipeline/pipelineProgress';
import { SPACING } from '../../theme/tokens';

const MARKER_DIAMETER = 32;

/** `offset` is the stage's index less the current stage's index. */
function StageMarker({ offset }: { offset: number }): ReactElement {
  if (offset < 0) {
    return (
      <Circle
        diameter={MARKER_DIAMETER}
        icon={CheckIcon}
        background="correct"
        foreground="surface"
      />
    );
  }
  if (offset > 0) {
    return <Circle diameter={MARKER_DIAMETER} />;
  }
  return (
    <Circle
      diameter={MARKER_DIAMETER}
      isBusy
      background="highlight"
      foreground="onHighlight"
    />
  );
}

export function StageList({
  currentStage,
}: {
  currentStage: PipelineStage;
}): ReactElement {
  const { t } = useTranslation();
  const currentIndex = PIPELINE_STAGES.indexOf(currentStage);
  useAnnouncement(t(`generation.stages.${currentStage}`));
  return (
    <Card style={styles.card}>
      {PIPELINE_STAGES.map((stage, index) => (
        <View key={stage} style={styles.row}>
          <StageMarker offset={index - currentIndex} />
          <AppText
            variant={index > currentIndex ? 'body' : 'subheading'}
            color={index > currentIndex ? 'secondaryText' : 'text'}
          >
            {t(`generation.stages.${stage}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
