import { calculateOverallProgress } from './pipelineProgress';

describe.each(['pdf', 'docx', 'txt'])(
  'calculateOverallProgress for %s',
  sourceType => {
    const calculateFraction = (stage, stageFraction) =>
      calculateOverallProgress(sourceType, stage, stageFraction).fraction;

    it('starts at 0', () => {
      expect(calculateFraction('extracting', 0)).toBe(0);
    });

    it('starts each stage where the previous one ended', () => {
      expect(calculateFraction('finding-facts', 0)).toBeCloseTo(
        calculateFraction('extracting', 1),
      );
      expect(calculateFraction('building-questions', 0)).toBeCloseTo(
        calculateFraction('finding-facts', 1),
      );
    });

    it('ends at 1', () => {
      expect(calculateFraction('building-questions', 1)).toBeCloseTo(1);
    });
  },
);
