import { analyzeText } from '../../../test/support/analyzeText';
import { measureTitleEcho } from './topic';

const BODY = [
  'Copper is a metal that conducts heat well.',
  'Copper sulfate is a salt that kills algae.',
  'Zinc is a metal that protects steel.',
];

function analyzeTitled(title: string, body = BODY) {
  return analyzeText(
    title ? [{ kind: 'heading', text: title }, ...body] : body,
  );
}

describe('measureTitleEcho', () => {
  it.each([
    [1, 'only the answer repeats the title', 'copper sulfate', 'lime'],
    [0, 'a distractor repeats the title too', 'copper sulfate', 'copper oxide'],
    [0, 'the title lacks the answer', 'zinc', 'lime'],
  ])('is %d when %s', async (expected, _, answer, distractor) => {
    const { topic } = await analyzeTitled('Copper');
    expect(measureTitleEcho(answer, [distractor, 'borax'], topic)).toBe(
      expected,
    );
  });
});

describe('findTopic', () => {
  it.each([
    ['is the title', 'copper', 'Copper', BODY],
    ['is one word of the title', 'copper', 'Copper sulfate', BODY],
    [
      'derives from the title',
      'legislator',
      'Legislatures',
      ['A legislator is a delegate of the people.'],
    ],
    [
      'is in most sentences of an untitled text',
      'zinc',
      '',
      Array(8).fill(BODY[2]),
    ],
  ])('takes for the topic a term that %s', async (_, text, title, body) => {
    const { topic, getTerm } = await analyzeTitled(title, body);
    expect(topic.terms.has(getTerm(text))).toBe(true);
  });

  it('takes a frequent term of a titled text for no topic', async () => {
    const { topic, getTerm } = await analyzeTitled(
      'Corrosion',
      Array(8).fill(BODY[2]),
    );
    expect(topic.terms.has(getTerm('zinc'))).toBe(false);
  });

  it('reads a title that is a question in a plain paragraph', async () => {
    const { topic } = await analyzeText(['What is copper?', ...BODY]);
    expect(topic.titleWords).toEqual(['copper']);
  });

  it('reads the title below a bare chapter number', async () => {
    const { topic } = await analyzeText(['Chapter 3', 'Copper', ...BODY]);
    expect(topic.titleWords).toEqual(['copper']);
  });
});
