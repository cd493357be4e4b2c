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

/** Each stage's share of the time on Hermes, between a chapter's and a book's. */
const STAGE_WEIGHTS: Record<SourceType, number[]> = {
  pdf: [0.8, 0.1, 0.1],
  docx: [0.2, 0.35, 0.45],
  txt: [0.1, 0.4, 0.5],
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
