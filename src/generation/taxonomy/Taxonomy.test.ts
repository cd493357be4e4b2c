import { TimeSlicer } from '../../tasks/TimeSlicer';
import { LANGUAGE_MODULE as GERMAN } from '../languages/de';
import { LANGUAGE_MODULE as ENGLISH } from '../languages/en';
import { Taxonomy } from './Taxonomy';

const ANATOMY = `
body part: tissue, organ
tissue: connective tissue, epithelial tissue=epithelium
connective tissue: cartilage, bone
bone: femur, tibia
(part of a long bone): diaphysis, epiphysis
`;
const TECHNOLOGY = `
(carving material): bone, Ivory
(layer): epithelium, coating
`;

function createTaxonomy(subjects = [ANATOMY, TECHNOLOGY], language = ENGLISH) {
  return Taxonomy.create({ ...language, taxonomy: subjects }, new TimeSlicer());
}

async function findTaxon(key: string) {
  return (await createTaxonomy()).findTaxon(key);
}

describe('Taxonomy', () => {
  it('returns null for an unlisted key', async () => {
    expect(await findTaxon('planet')).toBeNull();
  });

  it('finds a capitalised entry by its lowercase key', async () => {
    expect((await createTaxonomy()).has('ivory')).toBe(true);
  });

  it('lists the members of a set with their synonyms', async () => {
    expect((await findTaxon('connective tissue'))?.sets[0].members).toEqual([
      ['connective tissue'],
      ['epithelial tissue', 'epithelium'],
    ]);
  });

  it('records the subject of each set', async () => {
    const taxon = await findTaxon('bone');
    expect(taxon?.sets.map(set => set.subjectIndex)).toEqual([0, 1]);
  });

  it('gives a term the sets of its synonyms', async () => {
    expect((await findTaxon('epithelial tissue'))?.sets).toHaveLength(2);
  });

  it('lists the siblings of a term in all its sets', async () => {
    expect((await findTaxon('bone'))?.siblings).toEqual(
      new Set(['cartilage', 'bone', 'ivory']),
    );
  });

  it('lists the sets of which a term is the parent', async () => {
    expect((await findTaxon('bone'))?.childSets[0].members).toEqual([
      ['femur'],
      ['tibia'],
    ]);
  });

  it('follows the parents for three levels', async () => {
    expect((await findTaxon('femur'))?.ancestors).toEqual([
      'bone',
      'connective tissue',
      'tissue',
    ]);
  });

  it('takes no parent from a description', async () => {
    expect((await findTaxon('diaphysis'))?.ancestors).toEqual([]);
  });

  it('finds a German entry by its key without adjective endings', async () => {
    const taxonomy = await createTaxonomy(
      ['Person: natürliche Person, juristische Person'],
      GERMAN,
    );
    expect(taxonomy.has('natürlich person')).toBe(true);
  });
});
