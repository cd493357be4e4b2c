export type Features<Weights> = Record<keyof Weights, number | boolean>;

/** The weighted sum of named features; true counts as 1. */
export function sumFeatures<Weights extends Record<string, number>>(
  weights: Weights,
  features: Features<Weights>,
): number {
  let sum = 0;
  for (const name in weights) {
    const value: number | boolean = features[name];
    if (value !== false) {
      sum += value === true ? weights[name] : weights[name] * value;
    }
  }
  return sum;
}

/** Rounded, because `Math.exp` differs in its last digit between engines. */
export function toLogProbability(logOdds: number): number {
  return Math.round(-Math.log(1 + Math.exp(-logOdds)) * 1e6) / 1e6;
}
