import { ARABIC_NUMERALS, toWordPattern, type NumberCues } from '../numberCues';

export const NUMBER_CUES: NumberCues = {
  countWords:
    'eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf'.split(' '),
  centuryNotations: [ARABIC_NUMERALS],
  centuryNouns: new Set(['jahrhundert', 'jahrhunderts']),
  centuryNounOffset: 2,
  identifierLeads: toWordPattern('§ art artikel nr abs paragra* din iso'),
  milestoneWords: toWordPattern(`*gründet* *gründung entstand* entdeck* erfand*
    erfund* erfindung ratifiz* unterzeichn* verabschied* kraft beschloss*
    angenommen proklam* ausgerufen verkünd* endete* fiel untergang abgeschafft
    aufgelöst kapitul* begann* ausbruch erober* besieg* niederlage befreit*
    annekt* gewählt gekrönt macht`),
  turningPointNouns: toWordPattern(`unabhängigkeit *verfassung *revolution
    *vertrag *vertrags *erklärung *konvention *charta wiedervereinigung
    *wahlrecht waffenstillstand`),
  theoryWords: toWordPattern(`formulier* prägte geprägt postulier* *theorie
    *modell`),
  dimensionNouns: toWordPattern(`*durchmesser *radius umfang *länge *tiefe höhe
    *geschwindigkeit *temperatur entfernung masse alter *dauer *winkel *punkt`),
  universalWords: toWordPattern(`erde erdoberfläche welt* planet* global*
    universum*`),
  compositionWords: toWordPattern(`besteh* enthält enthalten umfass* *teilt
    *gliedert unterscheide* unterschieden besitz* hat`),
  pastVerbs: toWordPattern(`war waren wurde wurden *te *ten betrug lag lagen gab
    kam kamen fiel stieg sank fand fanden nahm nahmen ging starben`),
};
