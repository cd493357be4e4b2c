import { analyzeText } from '../../../test/support/analyzeText';

describe('linking terms', () => {
  it('links the items of a list', async () => {
    const { getTerm } = await analyzeText('Miners found tin, copper and zinc.');
    expect([...getTerm('tin').coordinatedTerms].map(term => term.key)).toEqual([
      'copper',
      'zinc',
    ]);
  });

  it('records the name in brackets as a synonym', async () => {
    const { getTerm } = await analyzeText(
      'Blood carries platelets (thrombocytes).',
    );
    expect([...getTerm('platelets').synonyms].map(term => term.key)).toEqual([
      'thrombocyte',
    ]);
  });

  it('records the name after "or" and a comma as a synonym', async () => {
    const { getTerm } = await analyzeText(
      'Blood carries platelets, or thrombocytes, to a wound.',
    );
    expect([...getTerm('platelets').synonyms].map(term => term.key)).toEqual([
      'thrombocyte',
    ]);
  });

  it('records the genus of a definition, past "type of"', async () => {
    const { getTerm } = await analyzeText(
      'A sonnet is a type of poem with fourteen lines.',
    );
    expect([...getTerm('sonnet').genera]).toEqual(['poem']);
  });

  it('records the class of an example', async () => {
    const { getTerm } = await analyzeText(
      'Farmers grow cereals such as barley.',
    );
    expect([...getTerm('barley').genera]).toEqual(['cereal']);
  });
});
