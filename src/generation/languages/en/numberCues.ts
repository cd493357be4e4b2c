import { toWordPattern, type NumberCues } from '../numberCues';

export const NUMBER_CUES: NumberCues = {
  countWords:
    'one two three four five six seven eight nine ten eleven twelve'.split(' '),
  centuryNotations: [
    `1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th 13th 14th 15th 16th 17th
      18th 19th 20th 21st`.split(/\s+/),
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
      twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
      nineteenth twentieth twenty-first`.split(/\s+/),
  ],
  centuryNouns: new Set(['century']),
  centuryNounOffset: 1,
  identifierLeads: toWordPattern('§ article section no iso'),
  milestoneWords: toWordPattern(`founded founding establish* created creation
    formed inaugurat* discover* invent* adopt* ratifi* signed passed enact*
    proclaim* declar* ended fell fall collaps* abol* dissol* surrend* began
    begun started outbreak conquer* conquest invad* invasion defeat* captur*
    victory liberat* annex* elected crowned overthr* seced*`),
  turningPointNouns: toWordPattern(`independence constitution revolution treaty
    declaration amendment convention charter *unification suffrage armistice
    emancipation`),
  theoryWords: toWordPattern(`propos* formulated coined postulated theory
    model`),
  dimensionNouns: toWordPattern(`diameter radius circumference length depth
    height altitude speed velocity temperature distance mass age period duration
    angle point wavelength`),
  universalWords: toWordPattern(`earth world worldwide planet* global*
    universe`),
  compositionWords: toWordPattern(`consist* compos* compris* contain* divid*
    classifi* grouped distinguish* has have`),
  pastVerbs: toWordPattern(`was were had did *ed became began came fell gave
    grew held led left lost made rose saw spent took went won`),
};
