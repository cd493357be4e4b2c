import {
  ARABIC_NUMERALS,
  ROMAN_NUMERALS,
  toWordPattern,
  type NumberCues,
} from '../numberCues';

export const NUMBER_CUES: NumberCues = {
  countWords:
    'uno dos tres cuatro cinco seis siete ocho nueve diez once doce'.split(' '),
  centuryNotations: [
    ROMAN_NUMERALS,
    ROMAN_NUMERALS.map(numeral => numeral.toLowerCase()),
    ARABIC_NUMERALS,
  ],
  centuryNouns: new Set(['siglo']),
  centuryNounOffset: -1,
  identifierLeads: toWordPattern('§ art artículo núm iso'),
  milestoneWords: toWordPattern(`fundó funda fundad* fundación fundaron creó
    crea cread* creación crearon establec* inaugur* descubr* invent* adopt*
    ratific* firmó firma* aprob* promulg* proclam* declar* termin* fin cayó
    caída aboli* disol* capitul* rindi* comenz* inici* estall* conquist* invad*
    invasión derrot* victoria liber[óa] liberación anex* elegid* coronad*
    poder`),
  turningPointNouns: toWordPattern(`independencia constitución revolución
    tratado declaración enmienda convención *unificación sufragio armisticio
    emancipación`),
  theoryWords: toWordPattern(`propus* propon* propuest* formul* acuñ* postul*
    teoría modelo`),
  dimensionNouns: toWordPattern(`diámetro radio circunferencia longitud
    profundidad altura altitud velocidad temperatura distancia masa edad período
    periodo duración ángulo punto`),
  universalWords: toWordPattern(`tierra terrestre mundo mundial* planeta*
    global* universo`),
  compositionWords: toWordPattern(`consta* compuest* compone* contien* comprend*
    formad* constitu* divid* clasific* agrupa* distingu* tiene* posee*`),
  pastVerbs: toWordPattern(`*ó *aron *eron *aba *aban *ía *ían fue era eran tuvo
    hubo hizo produjo`),
};
