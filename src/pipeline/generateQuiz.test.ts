import { createFakeExtractor } from '../../test/fakes/createFakeExtractor';
import {
  HISTORY_PARAGRAPHS,
  HISTORY_TEXT,
} from '../../test/support/studyDocuments';
import { createMemorySource } from '../extraction/createMemorySource';
import { documentExtractor } from '../extraction/documentExtractor';
import { CancellationError } from '../tasks/TimeSlicer';
import { generateQuiz } from './generateQuiz';

function createRequest(overrides = {}) {
  return {
    source: createMemorySource(Buffer.from(HISTORY_TEXT)),
    fileName: 'History.txt',
    questionCount: 5,
    resolveLanguage: () => 'en',
    ...overrides,
  };
}

async function recordProgress() {
  const reports = [];
  await generateQuiz(
    documentExtractor,
    createRequest({ onProgress: report => reports.push(report) }),
  );
  return reports;
}

describe('generateQuiz', () => {
  it('returns the requested number of questions', async () => {
    const { questions } = await generateQuiz(
      documentExtractor,
      createRequest(),
    );
    expect(questions).toHaveLength(5);
  });

  it('passes the detected language to resolveLanguage', async () => {
    const resolveLanguage = jest.fn(() => 'en');
    await generateQuiz(documentExtractor, createRequest({ resolveLanguage }));
    expect(resolveLanguage).toHaveBeenCalledWith('en');
  });

  it('uses the language that resolveLanguage chooses', async () => {
    const request = createRequest({ resolveLanguage: async () => 'fr' });
    expect(await generateQuiz(documentExtractor, request)).toMatchObject({
      language: 'fr',
    });
  });

  it('takes questions from the page range only', async () => {
    const { questions } = await generateQuiz(
      createFakeExtractor([
        HISTORY_PARAGRAPHS[0],
        HISTORY_PARAGRAPHS.join(' '),
      ]),
      createRequest({ pageRange: { first: 2, last: 2 } }),
    );
    expect(questions.map(question => question.sourcePage)).toEqual([
      2, 2, 2, 2, 2,
    ]);
  });

  it('reports the stages in order', async () => {
    const stages = (await recordProgress()).map(report => report.stage);
    expect([...new Set(stages)]).toEqual([
      'extracting',
      'finding-facts',
      'building-questions',
    ]);
  });

  it('reports progress that never falls', async () => {
    const percentages = (await recordProgress()).map(report =>
      Math.round(report.fraction * 100),
    );
    expect(percentages).toEqual([...percentages].sort((a, b) => a - b));
  });

  it('fails when the text gives fewer than 3 questions', async () => {
    const source = createMemorySource(Buffer.from('It is so. '.repeat(40)));
    await expect(
      generateQuiz(documentExtractor, createRequest({ source })),
    ).rejects.toMatchObject({ code: 'too-few-questions' });
  });

  it.each(['extracting', 'finding-facts', 'building-questions'])(
    'rejects when cancelled during %s',
    async cancelledStage => {
      const controller = new AbortController();
      const request = createRequest({
        signal: controller.signal,
        onProgress: ({ stage }) =>
          stage === cancelledStage && controller.abort(),
      });
      await expect(generateQuiz(documentExtractor, request)).rejects.toThrow(
        CancellationError,
      );
    },
  );
});
