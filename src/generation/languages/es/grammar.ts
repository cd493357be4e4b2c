import type { Gender } from '../../lexicon/wordEntry';
import { createRomanceTagger } from '../createRomanceTagger';
import {
  guessBySuffix,
  matchSuffix,
  rewriteSuffix,
  type SuffixMorphology,
  type SuffixRule,
} from '../morphology';
import type { Grammar } from '../types';

const MORPHOLOGY: SuffixMorphology = {
  singularRules: [
    [/^iones$/, 'ion'],
    [/ones$/, 'ón'],
    [/([aeiou][lrd])es$/, '$1'],
    [/([aeo])s$/, '$1'],
    [/ces$/, 'z'],
    [/anes$/, 'án'],
    [/eses$/, 'és'],
    [/unes$/, 'ún'],
    [/([^aeiou])es$/, '$1'],
    [/ígenes$/, 'igen'],
    [/([kptmb])s$/, '$1'],
  ],
  classRules: [
    [/.{3}mente$/, 'r'],
    [/[uo]lar(es)?$/, 'ai'],
    [/(ó|aron|eron|aban?|[aei]rán?|[aei]rían?|[aei]ran|[aei]mos)$/, 'v'],
    [/.{3}[^m][ae]n$/, 'v'],
    [/([aá]ndo|[iy][eé]ndo|[aei]r)(se|l[aeo]s?)?$/, 'i'],
    [/[aií]d[oa]$/, 'p'],
    [/(ic[oa]|al|iv[oa]|os[oa]|ble)$/, 'a'],
  ],
};

const PLURAL_RULES: SuffixRule[] = [
  [/ón$/, 'ones'],
  [/z$/, 'ces'],
  [/([lrd])$/, '$1es'],
  [/([aeo])$/, '$1s'],
];

const GENDER_RULES: SuffixRule[] = [
  [
    /^(red|pared|salud|nube|noche|sangre|torre|gente|mente|fuente|parte|muerte|corriente|nieve|sal|señal|piel|imagen|razón|mano|mujer|flor|labor|ley|paz|luz|raíz|voz|lista|conquista|revista|yema|crema|goma|toma|paloma)$/,
    'f',
  ],
  [
    /(ema|oma|sma|gma|[dgo]rama|ista|crata|nauta)$|^(día|mapa|clima|planeta|cometa|poeta|profeta|análisis|énfasis|pie|pez)$/,
    'm',
  ],
  [/(a|[csxgnt]ión|[dt]ad|tud|umbre|sis|itis|ie|ez|triz|ase)$/, 'f'],
  [/./, 'm'],
];

export const GRAMMAR: Grammar = {
  functionWords: {
    definiteArticle: 'el la los las del al',
    indefiniteArticle: 'un una unos unas',
    demonstrative: `este esta estos estas ese esa esos esas aquel aquella aquellos
      aquellas dicho dicha dichos dichas tal tales ambos ambas`,
    possessive: `su sus`,
    quantifier: `algún alguna algunos algunas cada cierto cierta ciertos ciertas
      cualquier mucha muchos muchas ningún ninguna otro otra otros otras poca
      pocos pocas todo toda todos todas varios varias tanta tantos tantas cuyo
      cuya cuyos cuyas`,
    numeral: `dos tres cuatro cinco seis siete ocho nueve diez once doce trece
      quince veinte treinta cien mil millón millones miles cientos`,
    preposition: `a ante bajo con contra de desde durante en entre hacia hasta
      mediante para por según sin sobre tras como excepto salvo`,
    coordinator: 'y e o u ni',
    subordinator:
      'aunque cuando cómo donde mientras pero porque pues si sino qué',
    relative: 'que quien quienes cual cuales',
    anaphor: 'él ella ellos ellas ello esto eso éste ésta éstos éstas le les',
    speaker: `yo me mi mis tú te tu tus usted ustedes nos nosotros nuestro
      nuestra nuestros nuestras podemos hemos vamos tenemos sabemos vemos
      veremos vimos`,
    pronoun: 'se lo sí uno algo alguien nada nadie alguno ninguno',
    namingParticiple: `llamado llamada llamados llamadas denominado denominada
      denominados denominadas`,
    copula: 'es son era eran fue fueron',
    auxiliary: `ha han había habían hay hubo haya hayan habría sido ser siendo sea
      sean será serán sería está están estaba estaban estuvo puede pueden podía
      podría podrían pudo debe deben debía suele suelen hizo hace dio va van`,
    adverb: `etc demás cuanto
      no más menos muy ya también tampoco además así aquí allí ahí ahora
      antes después luego entonces siempre nunca casi solo sólo tan tanto aún
      aun todavía hoy bien mal incluso bastante mucho poco dentro fuera cerca
      lejos través embargo junto debido alrededor encima debajo respecto acerca
      apenas quizá quizás pronto menudo pesar partir allá adelante atrás tarde
      temprano primeramente demasiado frente`,
  },
  modifierPosition: 'after',
  capitalizesNouns: false,
  guessEntry: (word, lookUp) => guessBySuffix(word, lookUp, MORPHOLOGY),
  resolveTag: createRomanceTagger(
    `gran grande primer primero primera segundo
    segunda tercer tercero tercera último última nuevo nueva antiguo antigua
    pequeño pequeña buen buena mayor menor mejor mismo misma propio propia único
    única principal diferente distinto distinta diverso diversa numeroso numerosa
    importante alto alta baja largo larga fuerte enorme famoso famosa siguiente
    verdadero verdadera posible determinado determinada múltiple amplio amplia
    actual breve viejo vieja joven cuarto cuarta escaso escasa elevado elevada`,
    `término palabra llama llaman llamamos llamar denomina denominan denominamos
    denominarse`,
  ),
  listBaseForms: () => [],
  normalizeKey: text => text,
  pluralize: word => rewriteSuffix(word, PLURAL_RULES)[0] ?? null,
  guessGender: lemma => matchSuffix(lemma, GENDER_RULES) as Gender | null,
  genderedDeterminers: {
    m: `el los del al un unos este estos ese esos algún algunos muchos otro otros
      todo todos varios cuyo cuyos ningún`,
    f: `la las una unas esta estas esa esas alguna algunas mucha muchas otra otras
      toda todas varias cuya cuyas ninguna`,
  },
  onsetSensitiveWords: '',
  vowelOnset: /^h?[aeiouáéíóú]/i,
  termLinks: 'de del',
  pluralArticles: 'los las',
  contractedArticles: 'al del',
  eponymHeads: '',
  complementLeads: 'de del',
  agentLeads: 'por',
  derivationalSuffixes: '',
  verbsBeforeSubject: /^(hay|exist|surg|aparec|comenz|estall)/,
  nameParticles: 'de del van von da di',
  relationalAdjective:
    /.{3}(al|ar|[iíó]c[oa]|iv[oa]|[ao]ri[oa]|[gá]en[oa]|ne[oa]|ian[oa])(e?s)?$/,
  descriptiveAdjectives: `actual adecuado adecuada anterior cierto común
    concreto concreta correspondiente determinado determinada diferente
    disponible distinto distinta específico específica existente grande
    importante mayor menor mismo misma necesario necesaria nuevo nueva
    particular pequeño pequeña posible posterior presente principal propio
    propia resultante siguiente similar suficiente típico típica conocido
    conocida superior inferior original inicial final real fijo fija total
    general relativo relativa`,
  abbreviations: `aprox art av cap cf d dr dra ed ee ej fig gral núm p pág págs prof
    s sr sra sta ud uds vol vs`,
  finalAbbreviations: 'd s',
  hasParticipleLikePast: false,
  hasOrdinalStops: false,
};
