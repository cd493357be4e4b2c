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
    [/([^s])s$/, '$1'],
    [/aux$/, 'al'],
    [/ux$/, 'u'],
  ],
  classRules: [
    [/.{3}ment$/, 'r'],
    [/(ai(en)?t|èrent|[eir]ra|ront|[^i]ons|ez|[âîû]t)$/, 'v'],
    [/ité$/, 'n'],
    [/ée?$/, 'p'],
    [/ant$/, 'ga'],
    [/er$/, 'i'],
    [/(ique|ale?|if|ive|eux|euse|ble|aire|ien|ienne)$/, 'a'],
  ],
};

const PLURAL_RULES: SuffixRule[] = [
  [/al$/, 'aux'],
  [/([ae]u)$/, '$1x'],
  [/([sxz])$/, '$1'],
  [/$/, 's'],
];

const GENDER_RULES: SuffixRule[] = [
  [
    /^(eau|image|île|erreur|odeur|ardeur|humeur|aide|onde|algue|histoire|épreuve|œuvre|arme|aire|orbite|étoile|huile|école|église|offre)$/,
    'f',
  ],
  [
    /^(page|plage|date|liste|loi|foi|main|fin|mer|nuit|part|mort|voix|dent|forêt|peau|cour|vertu|tribu|chambre|ombre|façon|leçon|chanson|boisson)$/,
    'f',
  ],
  [
    /(mémoire|ctoire|[eçh]oire|nion|(cha|va|dou|cou|f)leur|(va|^)peur|(gran|profon)deur|(larg|longu|haut|épaiss|pesant)eur)$/,
    'f',
  ],
  [
    /(graphe|logue|sophe|oïde|type|nyme|aume|lume|régime|crime|ôle|ône|ple|[aeiî][ns]?tre|[acis]tère|fice|vice|[hpt]ane|bone|phore|verbe|[eo]xe)$/,
    'm',
  ],
  [
    /^(monde|groupe|nombre|genre|cadre|terme|signe|siècle|modèle|principe|domaine|phénomène|risque|fleuve|code|stade|site|compte|commerce|sucre|chiffre|traité|comité|comté|côté)$/,
    'm',
  ],
  [
    /(isme|asme|age|ège|ème|ome|ôme|amme|aire|oire|iste|phone|scope|mètre|cyte|gène|ide|ate|ure?ium|ium|cle|acte|exte|arbre|ordre|empire|organe|espace|homme|équilibre|axe|insecte|oxyde|ensemble|échange|angle|être|azote|intervalle|hémisphère)$/,
    'm',
  ],
  [/(e|[tsxg]ion|té|tié|aison)$/, 'f'],
  [/./, 'm'],
];

export const GRAMMAR: Grammar = {
  functionWords: {
    definiteArticle: "le la l' les du au aux des",
    indefiniteArticle: 'un une',
    demonstrative: 'ce cet cette ces tel telle tels telles',
    possessive: 'son sa ses leur leurs',
    quantifier: `aucun aucune autre autres certain certaine certains certaines chaque
      plusieurs quelque quelques tout toute tous toutes divers diverses`,
    numeral: `deux trois quatre cinq six sept huit neuf dix onze douze treize quinze
      vingt trente cent mille million millions milliard milliards milliers`,
    preposition: `à après avant avec chez comme contre d' dans de depuis derrière dès
      devant durant en entre envers hors jusqu' jusque malgré par parmi pendant
      pour sans sauf selon sous sur vers via`,
    coordinator: 'et ou ni',
    subordinator: `car comment lorsqu' lorsque mais où parce pourquoi puisqu' puisque
      quand si tandis afin`,
    relative: "qui que qu' dont lequel laquelle lesquels lesquelles auquel",
    anaphor: `il ils elle elles lui eux cela ceci ça celui-ci celle-ci ceux-ci
      celles-ci celui-là y lui-même elle-même eux-mêmes elles-mêmes`,
    speaker:
      "je j' me m' mon ma mes tu te t' ta tes nous notre nos vous votre vos",
    pronoun:
      "se s' ne n' on c' celui celle ceux celles chacun chacune rien quoi soi soi-même",
    namingParticiple: `appelé appelée appelés appelées nommé nommée nommés
      nommées dénommé dénommée`,
    copula: 'est sont était étaient fut furent',
    auxiliary: `a ont avait avaient eut eurent ait aura aurait auraient ayant été être
      étant soit soient sera seront serait peut peuvent pouvait pourrait put doit
      doivent devait dut faut va vont`,
    adverb: `ci-dessous ci-dessus ci-contre est-ce peut-on etc
      pas plus moins très déjà aussi ainsi alors ici là maintenant
      ensuite puis toujours jamais presque encore bien mal même assez beaucoup
      peu trop tant autant surtout souvent parfois donc cependant toutefois
      pourtant néanmoins enfin environ près loin lors autour auprès grâce
      aujourd'hui tard tôt plutôt non abord ailleurs désormais longtemps bientôt
      notamment quant travers partir au-dessus au-delà davantage peut-être
      aussitôt est-à-dire`,
  },
  modifierPosition: 'after',
  capitalizesNouns: false,
  guessEntry: (word, lookUp) => guessBySuffix(word, lookUp, MORPHOLOGY),
  resolveTag: createRomanceTagger(
    `grand grande petit petite premier première second
    seconde deuxième troisième quatrième dernier dernière nouveau nouvel nouvelle
    ancien ancienne bon bonne mauvais mauvaise meilleur meilleure propre seul
    seule principal principale différent différente nombreux nombreuse important
    importante haut haute bas basse long longue fort forte faible gros grosse
    énorme célèbre véritable vrai vraie simple multiple vaste large jeune vieux
    vieille beau belle futur future double unique immense mêmes`,
    'terme mot appelle appellent nomme',
  ),
  listBaseForms: () => [],
  normalizeKey: text => text,
  pluralize: word => rewriteSuffix(word, PLURAL_RULES)[0],
  guessGender: lemma => matchSuffix(lemma, GENDER_RULES) as Gender | null,
  genderedDeterminers: {
    m: 'le du au un ce cet tout tous aucun certains',
    f: 'la une cette sa toute toutes aucune certaines',
  },
  onsetSensitiveWords:
    "le la l' de d' du au que qu' ce cet sa son lorsque lorsqu'",
  vowelOnset: /^[aeiouyhéèêâîœ]/i,
  termLinks: "de d' du des à",
  pluralArticles: 'les des aux',
  contractedArticles: 'au aux du',
  eponymHeads: '',
  complementLeads: `de d' du des`,
  agentLeads: 'par',
  derivationalSuffixes: '',
  verbsBeforeSubject: null,
  nameParticles: "de d' du van von da di",
  relationalAdjective:
    /.{3}(ique|ale?|aux|aire|el|elle|if|ive|ien|ienne|oire)s?$/,
  descriptiveAdjectives: `actuel actuelle approprié commun considérable
    correspondant différent différente disponible donné donnée entier entière
    essentiel essentielle existant important importante majeur majeure
    nécessaire nouveau nouvelle particulier particulière possible précédent
    précédente précis présent principal principale propre récent récente
    similaire spécifique suffisant suivant suivante supplémentaire dit dite
    initial initiale final finale général générale`,
  abbreviations:
    'apr art av cf chap dr éd env ex fig j m mgr mm mme p pp pr st vol',
  finalAbbreviations: 'j m',
  hasParticipleLikePast: false,
  hasOrdinalStops: false,
};
