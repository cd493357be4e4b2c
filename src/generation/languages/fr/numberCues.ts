import {
  ARABIC_NUMERALS,
  ROMAN_NUMERALS,
  toWordPattern,
  type NumberCues,
} from '../numberCues';

export const NUMBER_CUES: NumberCues = {
  countWords:
    'un deux trois quatre cinq six sept huit neuf dix onze douze'.split(' '),
  centuryNotations: [
    ROMAN_NUMERALS,
    ...[ROMAN_NUMERALS, ARABIC_NUMERALS].flatMap(numerals =>
      ['e', 'ème'].map(suffix =>
        numerals.map(
          (numeral, index) => numeral + (index === 0 ? 'er' : suffix),
        ),
      ),
    ),
  ],
  centuryNouns: new Set(['siècle']),
  centuryNounOffset: 1,
  identifierLeads: toWordPattern('§ art article iso'),
  milestoneWords: toWordPattern(`fonde fondent fondé* fonda fondation crée*
    créé* créa création inaugur* découv* invent* adopt* ratifi* signe signé*
    signa signature vote voté* promulg* proclam* déclar* termin* fin chute
    achev* achèv* aboli* dissol* dissou* capitul* commenc* début[eaé]* éclat*
    conqu* envahi* invasion vainc* victoire libér[ée] libérée libération annex*
    élu élue couronn* sacré pouvoir`),
  turningPointNouns: toWordPattern(`indépendance constitution révolution traité
    déclaration amendement convention charte *unification suffrage armistice
    émancipation`),
  theoryWords: toWordPattern(`propos[eaé]* formul[eaé]* postul* théorie
    modèle`),
  dimensionNouns: toWordPattern(`diamètre rayon circonférence longueur
    profondeur hauteur altitude vitesse célérité température distance masse âge
    période durée angle point`),
  universalWords: toWordPattern(`terre terrestre monde mondial* planète* global*
    univers`),
  compositionWords: toWordPattern(`compos* compren* compte* comport* contien*
    constitu* formé* divis* classé* regroup* distingu* possède*`),
  pastVerbs: toWordPattern(`*ait *aient *èrent *irent *urent fut eut`),
};
