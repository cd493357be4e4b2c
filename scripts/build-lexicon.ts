// Rebuilds the generator's word tables: npx tsx scripts/build-lexicon.ts
// The sources and their licences are in docs/lexicon-notices.md.
import { writeFileSync } from 'node:fs';
import { createBucketTable } from '../src/generation/lexicon/bucketTable';
import {
  encodeEntry,
  type WordEntry,
} from '../src/generation/lexicon/wordEntry';
import { buildCognateConcepts } from './build-lexicon/cognates';
import {
  buildEnglishConcepts,
  buildEnglishWords,
} from './build-lexicon/english';
import { buildGermanWords } from './build-lexicon/german';
import {
  buildGivenNameGenders,
  buildNameCategories,
} from './build-lexicon/names';
import { buildFrenchWords, buildSpanishWords } from './build-lexicon/romance';
import { installSources, readEnglishRanks } from './build-lexicon/sources';
import { WordNet } from './build-lexicon/wordNet';

const OUTPUT_DIRECTORY = 'src/generation/lexicon/data';

function writeTables(
  name: string,
  tables: Record<string, Map<string, string>>,
): void {
  const bucketTables = Object.entries(tables).map(([tableName, entries]) => {
    const table = createBucketTable(entries);
    const sizeKb = Math.round(Buffer.byteLength(JSON.stringify(table)) / 1000);
    console.log(`${name}.${tableName}: ${entries.size} entries, ${sizeKb} kB`);
    return [tableName, table];
  });
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.json`,
    JSON.stringify(Object.fromEntries(bucketTables)),
  );
}

function encodeWords(words: Map<string, WordEntry>): Map<string, string> {
  return new Map(
    [...words].map(([word, entry]) => [word, encodeEntry(word, entry)]),
  );
}

installSources();
const wordNet = new WordNet();
const englishRanks = readEnglishRanks();
const englishConcepts = buildEnglishConcepts(wordNet, englishRanks);

writeTables('names', {
  categories: buildNameCategories(wordNet),
  givenNameGenders: buildGivenNameGenders(),
});
writeTables('en', {
  words: encodeWords(buildEnglishWords(wordNet, englishRanks)),
  concepts: englishConcepts,
});
for (const [language, words] of Object.entries({
  es: buildSpanishWords(),
  fr: buildFrenchWords(),
  de: buildGermanWords(),
})) {
  writeTables(language, {
    words: encodeWords(words),
    concepts: buildCognateConcepts(words, englishConcepts),
  });
}
