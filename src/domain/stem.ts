/** Learners who type a blank use three or more underscores. */
const BLANK_PATTERN = /_{3,}/;

/** Returns the text around the blanks; a stem without one gives one part. */
export function splitAtBlanks(stem: string): string[] {
  return stem.split(BLANK_PATTERN);
}

export function hasBlank(stem: string): boolean {
  return BLANK_PATTERN.test(stem);
}

export function fillBlanks(stem: string, filler: string): string {
  return splitAtBlanks(stem).join(filler);
}
