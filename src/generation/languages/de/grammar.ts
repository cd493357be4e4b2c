import {
  createEntry,
  type Gender,
  type WordEntry,
} from '../../lexicon/wordEntry';
import { getToken, hasTag } from '../../text/tokens';
import type { Tag, Token } from '../../types';
import {
  guessHyphenated,
  matchSuffix,
  rewriteSuffix,
  type SuffixRule,
} from '../morphology';
import type { EntryLookup, Grammar } from '../types';
import { listBaseForms } from './listBaseForms';

const MIN_COMPOUND_MODIFIER_LENGTH = 3;
const MIN_COMPOUND_HEAD_LENGTH = 4;
const RELATIONAL_ADJECTIVE = /.{3}(isch|al|[aä]r|ell|iv|ut|op|gen)e[mnrs]?$/;
const ADJECTIVE_ENDING = /e[mnrs]?$/;
const ADJECTIVE_SUFFIX =
  /.{3}(isch|lich|ig|end|bar|los|iv|är|ell|al|iert)$|^(ab|an|auf|aus|ein|zu|vor|nach|um|durch)ge.{2,}[tn]$/;

const REGULAR_PLURAL = /(ung|heit|keit|ion|tät|schaft)en$/;

const SINGULAR_RULES: SuffixRule[] = [
  [/(ion|ung|heit|keit|tät|schaft|[iyae]t|ist|or|om|on)en$/, '$1'],
  [/(ie|se|lle|ine|ere|ade|kke)n$/, '$1'],
  [/(id|in|at|om|ol|yl|ym|on|il|kt|yt)e$/, '$1'],
];

const GENDER_RULES: SuffixRule[] = [
  [/(ung|heit|keit|schaft|ion|tät|ik|ur|enz|anz|erin|itis|sis|e|a)$/, 'f'],
  [/(um|chen|lein|ment|in|ol|id|at|om|on|yl|ym|en)$/, 'n'],
  [/(ismus|ling|or|ist|ant|ent|er|us|it|yt)$/, 'm'],
];

function lookUpNoun(word: string, lookUp: EntryLookup): WordEntry | null {
  const entry = lookUp(word);
  if (entry?.classes.includes('n')) {
    return entry;
  }
  const singular = REGULAR_PLURAL.test(word) ? lookUp(word.slice(0, -2)) : null;
  if (singular) {
    return { ...singular, classes: 'n', inflection: 'plural' };
  }
  const base = /s$/.test(word)
    ? lookUp(word.slice(0, -1)) ?? lookUp(word.replace(/es$/, ''))
    : null;
  return base?.classes.includes('n') && base.gender !== 'f'
    ? { ...base, inflection: 'genitive' }
    : null;
}

/** A compound takes its gender and inflection from its last part. */
function guessCompound(word: string, lookUp: EntryLookup): WordEntry | null {
  // "Eigenschaften" does not end in "das Haften".
  if (/(ung|heit|keit|schaft)en$/.test(word)) {
    return createEntry('n', word.slice(0, -2), {
      inflection: 'plural',
      gender: 'f',
    });
  }
  const lastStart = word.length - MIN_COMPOUND_HEAD_LENGTH;
  for (
    let start = MIN_COMPOUND_MODIFIER_LENGTH;
    start <= lastStart;
    start += 1
  ) {
    const head = lookUpNoun(word.slice(start), lookUp);
    if (head) {
      const lemma = word.slice(0, start) + head.lemma;
      return { ...head, classes: 'n', lemma, commonness: 0 };
    }
  }
  return null;
}

function guessEntry(word: string, lookUp: EntryLookup): WordEntry {
  if (word.includes('-')) {
    return guessHyphenated(
      word,
      part =>
        lookUpNoun(part, lookUp) ?? lookUp(part) ?? guessEntry(part, lookUp),
    );
  }
  const stem = word.replace(ADJECTIVE_ENDING, '');
  const isKnownAdjective = [stem, stem.replace(/(er|e?st)$/, '')].some(
    form => form !== word && /[ap]/.test(lookUp(form)?.classes ?? ''),
  );
  const noun =
    lookUpNoun(word, lookUp) ??
    (isKnownAdjective ? null : guessCompound(word, lookUp));
  const isAdjective = isKnownAdjective || ADJECTIVE_SUFFIX.test(stem);
  if (noun) {
    return {
      ...noun,
      classes: isKnownAdjective ? 'an' : isAdjective ? 'na' : 'n',
    };
  }
  const [singular] = rewriteSuffix(word, SINGULAR_RULES);
  return createEntry(isAdjective ? 'a' : '', singular ?? word, {
    inflection: singular ? 'plural' : 'singular',
  });
}

function resolveTag(tokens: Token[], index: number): Tag {
  const { word } = tokens[index];
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1).word;
  const precedesNoun = next.fixedTag === null && next.isCapitalized;
  const isInflected = ADJECTIVE_ENDING.test(word.lower);
  if (word.isCapitalized) {
    // "Weimarer Republik", "der Zweite Weltkrieg"
    const isPlaceAdjective = /er$/.test(word.lower) && word.classes === '';
    const isAdjective =
      word.classes[0] === 'a' ||
      /.{3}(isch|lich)e[mnrs]?$/.test(word.lower) ||
      isPlaceAdjective ||
      (index === 0 &&
        (word.classes !== 'n' || RELATIONAL_ADJECTIVE.test(word.lower)));
    if (precedesNoun && isInflected && isAdjective) {
      return 'adjective';
    }
    if (index === 0 && /erweise$/.test(word.lower)) {
      return 'adverb';
    }
    if (index > 0 || /^n|^$/.test(word.classes)) {
      return 'noun';
    }
  }
  // "einer ganz bestimmten Temperatur"
  const opener =
    previous.tag === 'adverb' ? getToken(tokens, index - 2) : previous;
  const opensPhrase =
    hasTag(opener, 'determiner', 'preposition', 'adjective', 'number') ||
    previous.word.role === 'namingParticiple';
  const canPrecedeNoun =
    precedesNoun ||
    (next.fixedTag === null &&
      next.classes.includes('a') &&
      ADJECTIVE_ENDING.test(next.lower)) ||
    (next.text === ',' && previous.tag === 'determiner');
  if (
    isInflected &&
    canPrecedeNoun &&
    (opensPhrase || !word.classes.includes('v'))
  ) {
    return 'adjective';
  }
  if (word.classes.includes('v')) {
    return 'verb';
  }
  return word.classes.includes('p') || /ge.{2,}(t|en)$/.test(word.lower)
    ? 'participle'
    : 'adverb';
}

export const GRAMMAR: Grammar = {
  functionWords: {
    definiteArticle: 'der die das den dem des im am vom zum zur beim ins ans',
    indefiniteArticle: 'ein eine einen einem einer eines',
    demonstrative: `dieser diese dieses diesen diesem jener jene jenes jenen jenem
      solche solcher solches solchen solchem beide beiden beider derartige
      derartigen`,
    possessive: `seine seinen seinem seiner seines sein ihr ihre ihren ihrem
      ihrer ihres`,
    quantifier: `alle allen aller andere anderen anderer anderes einige einigen
      einiger jede jeder jedes jeden jedem kein keine keinen keinem keiner
      manche manchen mehrere mehreren mehrerer viele vielen vieler wenige
      wenigen weitere weiteren weiterer weiteres dessen deren`,
    numeral: `zwei drei vier fünf sechs sieben acht neun zehn elf zwölf zwanzig hundert
      tausend million millionen milliarde milliarden`,
    preposition: `ab als an auf aufgrund aus außer außerhalb bei bis durch
      entlang für gegen gegenüber gemäß hinter in infolge innerhalb je laut mit
      mithilfe mittels nach neben ohne per pro seit statt trotz über um unter
      von vor während wegen wie zu zwischen binnen`,
    coordinator: 'und oder sowie bzw beziehungsweise',
    subordinator: `aber bevor da dass daß denn doch falls indem nachdem ob obwohl sobald
      sodass sondern weil wenn wo wobei wodurch sowohl weder entweder desto`,
    relative: 'welche welcher welches welchen welchem denen was wer',
    anaphor: 'er sie ihn ihm ihnen dies',
    speaker: `ich mich mir mein meine du dich dir dein deine wir uns unser unsere
      unserem unseren unserer euch`,
    pronoun: 'es man sich etwas nichts jemand niemand einander alles',
    namingParticiple: `sogenannte sogenannten sogenannter sogenanntes genannte
      genannten genannter genanntes`,
    copula: 'ist sind war waren',
    auxiliary: `wird werden wurde wurden worden würde würden hat haben hatte
      hatten hätte sei seien wäre kann können konnte konnten könnte muss müssen
      musste mussten soll sollen sollte sollten darf dürfen will wollen wollte
      lässt habe könne könnten müsse werde gibt`,
    adverb: `nicht auch nur noch schon sehr so dann dort hier heute jetzt nun
      oft immer nie mehr weniger etwa fast ganz meist meistens bereits wieder
      also jedoch daher deshalb dabei dadurch damit dazu dafür davon darauf
      daraus darin danach daneben darüber darunter dagegen hingegen zudem
      außerdem ebenfalls ebenso zunächst zuerst zuvor später erst sogar zwar
      allem allerdings insbesondere besonders beispielsweise rund selbst
      zusammen somit schließlich damals bald kaum eher gar anders mittlerweile
      andererseits inzwischen weiterhin ferner hierbei hierzu hierfür insofern
      letztlich demnach daraufhin deswegen dennoch trotzdem folglich nämlich
      wiederum vielmehr zumeist zumindest jeweils teils einzig vermutlich
      beinahe nahezu derzeit zurzeit heutzutage oftmals erstmals bisher bislang
      seitdem seither hinzu umso ansonsten gleichwohl überdies demgegenüber
      infolgedessen zuletzt stets selten`,
  },
  modifierPosition: 'before',
  capitalizesNouns: true,
  guessEntry,
  resolveTag,
  listBaseForms,
  normalizeKey: text => text.replace(/e[mnrs]? /g, ' '),
  pluralize: () => null,
  guessGender: lemma => matchSuffix(lemma, GENDER_RULES) as Gender | null,
  genderedDeterminers: {
    m: 'einen',
    f: 'die eine einer zur',
    n: 'das ins ans',
  },
  onsetSensitiveWords: '',
  vowelOnset: /^[aeiouäöü]/i,
  termLinks: '',
  pluralArticles: '',
  contractedArticles: 'im am vom zum zur beim ins ans',
  eponymHeads: '',
  complementLeads: 'des der eines einer von',
  agentLeads: 'von',
  derivationalSuffixes: 'tion ismus heit keit schaft ation elle omen',
  verbsBeforeSubject: null,
  nameParticles: 'von van de da di',
  relationalAdjective: RELATIONAL_ADJECTIVE,
  descriptiveAdjectives: `allgemein ähnlich bekannt bestimmt bisherig damalig
    eigen eigentlich einzeln entsprechend erst früh ganz gering gesamt gewiss
    gleich groß größer größt gut heutig hoh höher jeweilig klein kleiner letzt
    meist möglich nächst neu notwendig später speziell stark typisch
    unterschiedlich ursprünglich verschieden weiter wesentlich wichtig wichtigst
    zahlreich zusätzlich zweit dritt schwer schwach wenig einfach normal
    verwendet gebildet betrachtet hoch folgend modern gemessen`,
  abbreviations: `abb abs allg art bd bspw bzw ca chr dr dt engl etc evtl franz geb gest
    ggf griech hl inkl jh kap lat mio mrd nr prof sog st tab usw vgl`,
  finalAbbreviations: 'chr etc usw',
  hasParticipleLikePast: false,
  hasOrdinalStops: true,
};
