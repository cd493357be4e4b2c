import { generateFromText, toBlocks } from '../../test/support/analyzeText';
import { SAMPLE_DOCUMENTS } from '../assets/samples';
import { LANGUAGES, type GeneratedQuestion } from '../domain/entities';
import { CancellationError, TimeSlicer } from '../tasks/TimeSlicer';
import { generateQuestions } from './generateQuestions';

const GLOSSARY = [
  'Inflation: a general rise in the level of prices over time.',
  'Deflation: a general fall in the level of prices over time.',
  'Recession: a period in which the output of an economy shrinks.',
  'Stagflation: rising prices at a time when output does not grow.',
];

function getAnswer({ choices }: GeneratedQuestion) {
  return choices.find(choice => choice.isCorrect)!.text;
}

function findQuestion(questions: GeneratedQuestion[], answer: string) {
  return questions.find(question => getAnswer(question) === answer)!;
}

describe('generateQuestions', () => {
  it.each(LANGUAGES)(
    'makes 10 questions from the %s sample',
    async language => {
      expect(
        await generateFromText(SAMPLE_DOCUMENTS[language].text, language),
      ).toHaveLength(10);
    },
  );

  it('blanks the term of a glossary entry', async () => {
    const { stem } = findQuestion(
      await generateFromText(GLOSSARY),
      'Recession',
    );
    expect(stem).toBe(
      '____: a period in which the output of an economy shrinks.',
    );
  });

  it('offers the other entries of a glossary as distractors', async () => {
    const { choices } = findQuestion(
      await generateFromText(GLOSSARY),
      'Recession',
    );
    expect(choices.map(choice => choice.text).sort()).toEqual([
      'Deflation',
      'Inflation',
      'Recession',
      'Stagflation',
    ]);
  });

  it('prefers the terms in bold when the text has many', async () => {
    const metals =
      'iron copper zinc tin lead gold silver nickel cobalt sodium lithium calcium barium radium uranium mercury platinum titanium chromium aluminium magnesium potassium manganese tungsten vanadium'.split(
        ' ',
      );
    const blocks = metals.map((metal, index) => ({
      text: `${metal}: a chemical element that is sold in crates of kind ${index}.`,
      emphasis: index === 0 ? [] : [{ start: 0, end: metal.length }],
    }));
    expect(
      (await generateFromText(blocks, 'en', 20)).map(getAnswer),
    ).not.toContain('iron');
  });

  it('leaves an article that all choices share in the stem', async () => {
    const text = [
      'La capa de gases que rodea todo el planeta es la atmósfera.',
      'Vemos la hidrosfera. Vemos la litosfera. Vemos la biosfera.',
    ];
    const { stem } = findQuestion(
      await generateFromText(text, 'es'),
      'atmósfera',
    );
    expect(stem).toBe('La capa de gases que rodea todo el planeta es la ____.');
  });

  it('removes the acronym after the blank', async () => {
    const text = [
      ...GLOSSARY,
      'A very fast rise in all prices is called hyperinflation (HI).',
    ];
    const { stem } = findQuestion(
      await generateFromText(text),
      'hyperinflation',
    );
    expect(stem).toBe('A very fast rise in all prices is called ____.');
  });

  it('asks for the title of a slide, with other titles as distractors', async () => {
    const slides = [
      ['Our course', 'Welcome'],
      ['Plan and prepare', 'Teams agree on goals before any work begins'],
      ['Build and test', 'Engineers write code in short cycles of two weeks'],
      [
        'Ship and observe',
        'Customers receive the product while staff watch for errors',
      ],
      [
        'Learn and adapt',
        'Everyone meets to discuss mistakes after each release',
      ],
    ].flatMap(([title, bullet]) => [
      { kind: 'heading' as const, text: title },
      { kind: 'list-item' as const, text: bullet },
    ]);
    const { stem } = findQuestion(
      await generateFromText(slides),
      'Plan and prepare',
    );
    expect(stem).toBe('____: Teams agree on goals before any work begins');
  });

  it('gives a question the page of its sentence', async () => {
    const blocks = GLOSSARY.map((text, index) => ({ text, page: 7 + index }));
    expect(
      findQuestion(await generateFromText(blocks), 'Recession').sourcePage,
    ).toBe(9);
  });

  it('returns no question for a text without facts', async () => {
    expect(await generateFromText('Hello. Thank you. See you soon.')).toEqual(
      [],
    );
  });

  it('reports both stages in order and ends at 1', async () => {
    const onProgress = jest.fn();
    await generateQuestions(toBlocks(GLOSSARY), {
      language: 'en',
      questionCount: 5,
      slicer: new TimeSlicer(),
      onProgress,
    });
    const { calls } = onProgress.mock;
    expect([calls[0], calls[calls.length - 1]]).toEqual([
      ['finding-facts', 0],
      ['building-questions', 1],
    ]);
  });

  it('rejects once it is cancelled', async () => {
    const controller = new AbortController();
    const result = generateQuestions(toBlocks(GLOSSARY), {
      language: 'en',
      questionCount: 5,
      slicer: new TimeSlicer(controller.signal),
      onProgress: () => controller.abort(),
    });
    await expect(result).rejects.toThrow(CancellationError);
  });
});
