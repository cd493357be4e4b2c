import { analyzeText } from '../../../test/support/analyzeText';

describe('the importance of a term', () => {
  it('is higher when the text defines it', async () => {
    const { getTerm } = await analyzeText(
      'The wearing away of rock is called erosion. Rivers cause sedimentation.',
    );
    expect(getTerm('erosion').importance).toBeGreaterThan(
      getTerm('sedimentation').importance,
    );
  });

  it('is lower for a generic noun than for a technical one', async () => {
    const { getTerm } = await analyzeText(
      'The factor changes. The enzyme changes.',
    );
    expect(getTerm('factor').importance).toBeLessThan(
      getTerm('enzyme').importance,
    );
  });

  it('is negative for the name of a month', async () => {
    const { getTerm } = await analyzeText('La lluvia llega en abril.', 'es');
    expect(getTerm('abril').importance).toBeLessThan(0);
  });

  it('ranks a generic noun higher where the text introduces it by name', async () => {
    const named = await analyzeText('A pure substance is called an element.');
    const plain = await analyzeText(
      'An element is a pure substance of one kind.',
    );
    expect(named.getTerm('element').importance).toBeGreaterThan(
      plain.getTerm('element').importance,
    );
  });

  it('is higher for a term of the subject of the document', async () => {
    const rest =
      'The ribosome, the lysosome and the vacuole lie in the cytoplasm.';
    const biology = await analyzeText(`Mitosis begins. ${rest}`);
    const economics = await analyzeText(
      'Mitosis begins. Inflation, deflation and stagflation worry the central bank.',
    );
    expect(biology.getTerm('mitosis').importance).toBeGreaterThan(
      economics.getTerm('mitosis').importance,
    );
  });
});
