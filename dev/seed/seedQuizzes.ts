import type { NewQuiz } from '../../src/database/Repository';
import { BLANK, type SourceType } from '../../src/domain/entities';

/** Each fact is a sentence and its answer; the other answers are distractors. */
function createSeedQuiz(
  title: string,
  sourceType: SourceType,
  facts: [sentence: string, answer: string][],
): NewQuiz {
  return {
    title,
    sourceFileName: `${title}.${sourceType}`,
    sourceType,
    contentLanguage: 'en',
    questions: facts.map(([sentence, answer], index) => ({
      stem: sentence.replace(answer, BLANK),
      sourceSentence: sentence,
      sourcePage: sourceType === 'pdf' ? 3 * index + 2 : null,
      choices: [0, 1, 2, 3].map(offset => ({
        text: facts[(index + offset) % facts.length][1],
        isCorrect: offset === 0,
      })),
    })),
  };
}

export const CELL_QUIZ = createSeedQuiz('Cell Structure', 'pdf', [
  [
    'The Golgi apparatus sorts, tags and packages proteins before they leave the cell.',
    'Golgi apparatus',
  ],
  [
    'In plant cells, the central vacuole stores water and keeps the cell firm.',
    'central vacuole',
  ],
  [
    'The nucleus holds the cell’s DNA and directs the making of proteins.',
    'nucleus',
  ],
  [
    'Photosynthesis takes place inside the chloroplast of a leaf cell.',
    'chloroplast',
  ],
  [
    'The mitochondrion releases energy from sugar and stores it as ATP.',
    'mitochondrion',
  ],
  [
    'Enzymes inside the lysosome digest worn-out parts of the cell.',
    'lysosome',
  ],
  ['The ribosome joins amino acids together to build a protein.', 'ribosome'],
  [
    'A rigid cell wall made of cellulose surrounds every plant cell.',
    'cell wall',
  ],
  [
    'The cytoskeleton is a network of fibres that gives the cell its shape.',
    'cytoskeleton',
  ],
  [
    'The cell membrane controls which substances enter and leave the cell.',
    'cell membrane',
  ],
]);

export const REVOLUTION_QUIZ = createSeedQuiz('The French Revolution', 'docx', [
  ['A Paris crowd stormed the Bastille on 14 July 1789.', '1789'],
  [
    'The royal family tried to flee France and was stopped at Varennes in 1791.',
    '1791',
  ],
  ['The National Convention abolished the monarchy in September 1792.', '1792'],
  ['Louis XVI was executed in Paris in January 1793.', '1793'],
  ['The Terror ended with the fall of Robespierre in 1794.', '1794'],
  ['Napoleon Bonaparte overthrew the Directory in a coup in 1799.', '1799'],
]);

export const ECONOMICS_QUIZ = createSeedQuiz('Supply and Demand', 'pdf', [
  [
    'A surplus arises when sellers offer more than buyers want at the current price.',
    'surplus',
  ],
  [
    'A shortage arises when buyers want more than sellers offer at the current price.',
    'shortage',
  ],
  [
    'A price ceiling is a legal maximum on what sellers may charge.',
    'price ceiling',
  ],
  [
    'A subsidy is a government payment that lowers the cost of producing a good.',
    'subsidy',
  ],
  ['A tariff is a tax on goods that are imported from abroad.', 'tariff'],
]);

export const MEMORY_QUIZ = createSeedQuiz('Memory and Learning', 'txt', [
  ['Getting new information into memory is known as encoding.', 'encoding'],
  [
    'Bringing stored information back to mind is known as retrieval.',
    'retrieval',
  ],
  ['Grouping single items into larger units is known as chunking.', 'chunking'],
  [
    'Repeating information to keep it in mind is known as rehearsal.',
    'rehearsal',
  ],
  [
    'Sleep supports consolidation, which makes a new memory stable.',
    'consolidation',
  ],
]);
