export const MAX_TITLE_LENGTH = 80;
export const MAX_STEM_LENGTH = 500;
export const MAX_CHOICE_LENGTH = 200;
export const MAX_EXPLANATION_LENGTH = 1000;

export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 6;

export const MIN_REQUESTED_QUESTION_COUNT = 5;
export const MAX_REQUESTED_QUESTION_COUNT = 50;
export const DEFAULT_QUESTION_COUNT = 10;

/** An import that yields fewer questions fails. */
export const MIN_GENERATED_QUESTION_COUNT = 3;

export const REVIEW_ROUND_SIZE = 20;
