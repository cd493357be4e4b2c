import type { WordEntry } from '../../lexicon/wordEntry';
import {
  guessBySuffix,
  guessHyphenated,
  rewriteSuffix,
  type SuffixMorphology,
  type SuffixRule,
} from '../morphology';
import type { EntryLookup, Grammar } from '../types';
import { resolveTag } from './resolveTag';

const MORPHOLOGY: SuffixMorphology = {
  singularRules: [
    [/ies$/, 'y'],
    [/(ss|x|ch|sh)es$/, '$1'],
    [/([^sui])s$/, '$1'],
  ],
  classRules: [
    [/ly$/, 'r'],
    [/ed$/, 'p'],
    [/ing$/, 'gn'],
    [/(ic|al|ous|ive|ar|ble|less|like|ary|ful|ish)$/, 'a'],
    [/(ize|ify)s?$/, 'i'],
  ],
};

const PLURAL_RULES: SuffixRule[] = [
  [/([^aeiou])y$/, '$1ies'],
  [/(ss|x|ch|sh)$/, '$1es'],
  [/$/, 's'],
];
const IRREGULAR_SINGULAR =
  /([^s]s|um|[^i]on|a|i|man|f|fe|o|ing|[ei]x|sheep|fish|deer|craft)$/;

function guessEntry(word: string, lookUp: EntryLookup): WordEntry {
  if (!word.includes('-')) {
    return guessBySuffix(word, lookUp, MORPHOLOGY);
  }
  const entry = guessHyphenated(
    word,
    part => lookUp(part) ?? guessBySuffix(part, lookUp, MORPHOLOGY),
  );
  return { ...entry, classes: /^[vi]*n/.test(entry.classes) ? 'na' : 'a' };
}

export const GRAMMAR: Grammar = {
  functionWords: {
    definiteArticle: 'the',
    indefiniteArticle: 'a an',
    demonstrative: 'this these those such',
    possessive: `its their his her`,
    quantifier: `all any another both each either every few fewer many much
      neither no other several some various whose 's`,
    numeral: `one two three four five six seven eight nine ten eleven twelve
      thirteen twenty thirty forty fifty hundred thousand million billion
      trillion hundreds thousands millions billions dozens half`,
    preposition: `about above according across after against along amid among
      around as at before behind below beneath beside besides between beyond by
      despite down due during except for from in including inside into like near
      of off on onto out outside over per since than through throughout to
      toward towards under unlike until up upon versus via with within without`,
    coordinator: 'and or nor',
    subordinator: `although because but how if though unless when whenever where
      whereas whereby whether while why yet`,
    relative: 'that which who whom',
    anaphor: 'he him she it they them',
    speaker: "i me my we us our ourselves you your yourself let's we'll you'll",
    pronoun: `anyone anything everyone everything herself himself itself none
      nothing oneself ones others someone something themselves there what
      whatever`,
    namingParticiple: 'so-called',
    copula: 'is are was were',
    auxiliary: `be been being can cannot could did do does had has have having
      may might must shall should will would don't doesn't didn't can't won't
      isn't aren't wasn't`,
    adverb: `again ago ahead almost alone already also always away back else even
      ever far further furthermore hence here however indeed instead just least
      less likewise meanwhile more moreover most never nevertheless not now often
      once only perhaps quite rather so sometimes soon still then thereby
      therefore thus today together too very well`,
  },
  modifierPosition: 'before',
  capitalizesNouns: false,
  guessEntry,
  resolveTag,
  listBaseForms: () => [],
  normalizeKey: text => text,
  pluralize: word =>
    IRREGULAR_SINGULAR.test(word) ? null : rewriteSuffix(word, PLURAL_RULES)[0],
  guessGender: () => null,
  genderedDeterminers: {},
  onsetSensitiveWords: 'a an',
  vowelOnset: /^(?:[aio]|e(?!u)|u(?!ni|s[eu]|r[aei])|hour|hono|heir)/i,
  termLinks: 'of',
  pluralArticles: '',
  contractedArticles: '',
  eponymHeads: `law principle theorem rule equation constant number paradox
    disease syndrome area algorithm effect`,
  complementLeads: 'of',
  agentLeads: 'by',
  derivationalSuffixes: '',
  verbsBeforeSubject: null,
  nameParticles: 'van von de da di del der du la le ibn bin',
  relationalAdjective: /.{3}(al|ic|ar|ive|ary|ory|ous|ian|ine|oid)$/,
  descriptiveAdjectives: `actual additional appropriate available bad best
    better big certain clear common considerable current different distinct
    earlier early entire enormous essential exact existing famous final first
    following fourth full given good great greater greatest higher highest huge
    important increased increasing interesting key known large larger largest
    last late later likely little lower lowest main major modern multiple
    necessary new next numerous old older original overall own particular
    possible powerful present previous proper recent related relevant remaining
    resulting same second separate significant similar single small smaller
    smallest special specialized specific subsequent substantial sufficient
    third tiny true typical unique useful usual vast whole young`,
  abbreviations: `al approx ca capt cf ch co col corp dept dr e.g ed eds eq esp fig
    figs gen gov i.e inc jr lt ltd mr mrs ms mt no p pp prof rep rev sen sr st
    v vol vs`,
  finalAbbreviations: 'al inc jr no',
  hasParticipleLikePast: true,
  hasOrdinalStops: false,
};
