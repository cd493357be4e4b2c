import { analyzeText } from '../../../test/support/analyzeText';
import { describeTopicCues } from './topic';

const BODY = [
  'Copper is a metal that conducts heat well.',
  'Copper sulfate is a salt that kills algae.',
  'Zinc is a metal that protects steel.',
];

const NO_CUES = { topicAnswer: false, oneOfSeveralTopics: false, titleEcho: 0 };

async function describeCues(
  answer: string,
  { title = '', body = BODY, distractors = ['lead', 'gold', 'iron'] },
) {
  const analysis = await analyzeText(
    title ? [{ kind: 'heading', text: title }, ...body] : body,
  );
  return describeTopicCues(
    analysis.getTerm(answer),
    answer,
    distractors,
    analysis.topic,
  );
}

describe('describeTopicCues', () => {
  it.each([
    ['is the title', 'copper', { title: 'Copper' }],
    ['is one word of the title', 'copper', { title: 'Copper sulfate' }],
    [
      'derives from the title',
      'legislator',
      {
        title: 'Legislatures',
        body: ['A legislator is a delegate of the people.'],
      },
    ],
    [
      'is in most sentences of an untitled text',
      'zinc',
      { body: Array(8).fill(BODY[2]) },
    ],
  ])('takes for the topic an answer that %s', async (_, answer, options) => {
    expect(await describeCues(answer, options)).toEqual({
      ...NO_CUES,
      topicAnswer: true,
    });
  });

  it('finds no cue to an answer that the title lacks', async () => {
    expect(await describeCues('zinc', { title: 'Copper' })).toEqual(NO_CUES);
  });

  it('takes a frequent term of a titled text for no topic', async () => {
    expect(
      await describeCues('zinc', {
        title: 'Corrosion',
        body: Array(8).fill(BODY[2]),
      }),
    ).toEqual(NO_CUES);
  });

  it('notices that the title names a distractor too', async () => {
    expect(
      await describeCues('copper', { title: 'Copper and lead' }),
    ).toMatchObject({ oneOfSeveralTopics: true });
  });

  it('finds an echo when only the answer repeats the title', async () => {
    expect(await describeCues('copper sulfate', { title: 'Copper' })).toEqual({
      ...NO_CUES,
      titleEcho: 1,
    });
  });

  it('finds no echo when a distractor repeats the title too', async () => {
    expect(
      await describeCues('copper sulfate', {
        title: 'Copper',
        distractors: ['copper oxide', 'lime', 'borax'],
      }),
    ).toEqual(NO_CUES);
  });
});

describe('findTopic', () => {
  it('reads a title that is a question in a plain paragraph', async () => {
    const { topic } = await analyzeText(['What is copper?', ...BODY]);
    expect(topic.titleWords).toEqual(['copper']);
  });

  it('reads the title below a bare chapter number', async () => {
    const { topic } = await analyzeText(['Chapter 3', 'Copper', ...BODY]);
    expect(topic.titleWords).toEqual(['copper']);
  });
});
