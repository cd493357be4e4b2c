import type { SourceType } from '../domain/entities';

export const PIPELINE_STAGES = [
  'extracting',
  'finding-facts',
  'building-questions',
] as const;
export type PipelineStage = (typeof PIPELINE_STAGES)[number];

export interface PipelineProgress {
  stage: PipelineStage;
  /** Completed share of the whole import, in 0..1. */
  fraction: number;
}

/** Each stage's median share of the time on Hermes, over real documents. */
const STAGE_WEIGHTS: Record<SourceType, number[]> = {
  pdf: [0.6, 0.1, 0.3],
  docx: [0.1, 0.2, 0.7],
  txt: [0.1, 0.2, 0.7],
};

export function calculateOverallProgress(
  sourceType: SourceType,
  stage: PipelineStage,
  stageFraction: number,
): PipelineProgress {
  const weights = STAGE_WEIGHTS[sourceType];
  const stageIndex = PIPELINE_STAGES.indexOf(stage);
  const completedWeight = weights
    .slice(0, stageIndex)
    .reduce((sum, weight) => sum + weight, 0);
  return {
    stage,
    fraction: completedWeight + weights[stageIndex] * stageFraction,
  };
}
