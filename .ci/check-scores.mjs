// Reads the quiz scorer's output and fails if a figure is worse than the one in
// docs/generation.md.
import { readFileSync } from 'node:fs';

const MINIMUM_TOTALS = { yieldPct: 93, flawFreePct: 100, keyTermPct: 69 };
const MAX_LONGEST_ANSWER_PCT = 12;
const MIN_LANGUAGE_FLAW_FREE_PCT = 98;
const LANGUAGES = ['en', 'es', 'fr', 'de'];

const lines = readFileSync(0, 'utf8').trim().split('\n');
console.log(lines.join('\n'));

function readLanguageFlawFreePct(language) {
  const rows = lines.map(line => line.split('│').map(cell => cell.trim()));
  const header = rows.find(cells => cells.includes('flawFreePct'));
  const row = rows.find(cells => cells[1] === language);
  return Number(row[header.indexOf('flawFreePct')]);
}

function requireFigure(name, value, isAcceptable, limitDescription) {
  if (!isAcceptable) {
    console.error(`${name} must be ${limitDescription}, got ${value}`);
    process.exitCode = 1;
  }
}

function requireMinimum(name, value, minimum) {
  requireFigure(name, value, value >= minimum, `at least ${minimum}`);
}

const totals = JSON.parse(lines.at(-1));
for (const [name, minimum] of Object.entries(MINIMUM_TOTALS)) {
  requireMinimum(name, totals[name], minimum);
}
for (const language of LANGUAGES) {
  requireMinimum(
    `flawFreePct for ${language}`,
    readLanguageFlawFreePct(language),
    MIN_LANGUAGE_FLAW_FREE_PCT,
  );
}
requireFigure(
  'longestAnswerPct',
  totals.longestAnswerPct,
  totals.longestAnswerPct <= MAX_LONGEST_ANSWER_PCT,
  `at most ${MAX_LONGEST_ANSWER_PCT}`,
);
