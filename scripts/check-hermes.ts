// Imports one file of each format on a Hermes VM and on Node, and fails unless
// the questions are equal. Node has APIs that Hermes lacks, so Jest cannot tell.
import assert from 'node:assert/strict';
import { createMemorySource } from '../src/extraction/createMemorySource';
import { HermesProgram } from './benchmark/HermesProgram';
import { importSource } from './benchmark/importSource';
import { createDocxInput } from './benchmark/inputs/createDocxInput';
import { createPdfInput } from './benchmark/inputs/createPdfInput';
import { createTxtInput } from './benchmark/inputs/createTxtInput';
import type { ImportResult } from './benchmark/protocol';
import { withTemporaryDirectory } from './benchmark/withTemporaryDirectory';

const PAGE_COUNT = 6;
const TEXT_LENGTH = 20_000;

async function createInputs(): Promise<Record<string, Uint8Array>> {
  const txt = createTxtInput(TEXT_LENGTH);
  // Exercises what the engines implement differently: decoding and NFC.
  const accentedText = Buffer.from(txt)
    .toString()
    .replaceAll('cel', 'ce\u0301l');
  return {
    PDF: await createPdfInput(PAGE_COUNT),
    DOCX: await createDocxInput(TEXT_LENGTH),
    TXT: txt,
    'UTF-16 TXT in NFD': Buffer.from(`\ufeff${accentedText}`, 'utf16le'),
  };
}

async function checkHermes(outputDirectory: string): Promise<void> {
  const program = await HermesProgram.build('pipelineProgram', outputDirectory);
  for (const [label, input] of Object.entries(await createInputs())) {
    const { questions } = await importSource(createMemorySource(input));
    const { result } = await program.runJob<ImportResult>('import', input);
    assert.ok(result.questionsJson, `${label}: ${result.errorCode} on Hermes`);
    assert.deepEqual(JSON.parse(result.questionsJson), questions);
    console.log(`${label}: ${questions.length} questions, equal on both`);
  }
}

withTemporaryDirectory(checkHermes).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
