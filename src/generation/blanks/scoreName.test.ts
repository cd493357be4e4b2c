import { analyzeText } from '../../../test/support/analyzeText';
import { scoreName } from './scoreName';

async function scoreBracketedName(markedText: string) {
  const [, name] = markedText.split(/[[\]]/);
  const { getMention, document } = await analyzeText(
    markedText.replace(/[[\]]/g, ''),
  );
  return scoreName(getMention(name), document);
}

describe('scoreName', () => {
  it.each([
    [
      'a famous person to an unknown one',
      '[Marie Curie] liked the element radium.',
      '[Marie Dulac] liked the element radium.',
    ],
    [
      'the originator of an idea',
      '[Marie Curie] discovered the element radium.',
      '[Marie Curie] liked the element radium.',
    ],
    [
      'a person in a sentence about an idea',
      '[Marie Curie] liked the theory.',
      '[Marie Curie] liked the weather.',
    ],
    [
      'a person in a sentence about power',
      '[Hannibal] conquered the valley.',
      '[Hannibal] liked the valley.',
    ],
    [
      'a public fact to a private one',
      '[Marie Curie] wrote about her work.',
      '[Marie Curie] wrote about her daughter.',
    ],
    [
      'the only person of a sentence',
      '[Marie Curie] worked with a spoon.',
      '[Marie Curie] worked with Albert Einstein.',
    ],
    [
      'a person whom the document returns to',
      '[Marie Dulac] liked radium. They thanked Dulac.',
      '[Marie Dulac] liked radium. They thanked nobody.',
    ],
    [
      'a person to the author of a cited work',
      '[Marie Dulac] (Paris) has two views of ethics.',
      '[Marie Dulac] (1966) has two views of ethics.',
    ],
    [
      'a sentence with the year of the main work',
      'In 1859 [Charles Darwin] was busy.',
      'In 1829 [Charles Darwin] was busy.',
    ],
    [
      'a date within the lifetime',
      'In 1829 [Charles Darwin] was praised.',
      'In 2009 [Charles Darwin] was praised.',
    ],
    [
      'a deed to a career step',
      '[Marie Curie] left the Republic of Zorb.',
      '[Marie Curie] left the Institute of Zorb.',
    ],
    [
      'a fact that singles out the name',
      '[Spain] has the largest fleet.',
      '[Spain] has a large fleet.',
    ],
    [
      'a country to a continent',
      'Olives grow well in [Spain].',
      'Olives grow well in [Europe].',
    ],
    [
      'a place that a verb acts on',
      'The army reached [Spain].',
      'The army rested in [Spain].',
    ],
    [
      'a place to one that only completes a name',
      'The delegates chose Stephens in [Georgia].',
      'The delegates chose Stephens of [Georgia].',
    ],
    [
      'a treaty to an institution',
      'They praised the [Treaty of Zorb].',
      'They praised the [University of Zorb].',
    ],
    [
      'an institution that is more than the setting',
      'They praised the [University of Zorb].',
      'They worked at the [University of Zorb].',
    ],
  ])('prefers %s', async (_, better, worse) => {
    expect(await scoreBracketedName(better)).toBeGreaterThan(
      await scoreBracketedName(worse),
    );
  });

  it('marks down the person whom the title names', async () => {
    const scoreUnderTitle = async (title: string) => {
      const { document } = await analyzeText([
        { kind: 'heading', text: title },
        'Marie Curie liked the element radium.',
      ]);
      return scoreName(document.mentionsBySentence[1][0], document);
    };
    expect(await scoreUnderTitle('Marie Curie')).toBeLessThan(
      await scoreUnderTitle('Chemistry'),
    );
  });
});
