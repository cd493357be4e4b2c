import type { WordEntry } from '../../src/generation/lexicon/wordEntry';
import { readParadigms, type Paradigm } from './hunspell';
import { listTaggedWords, readCommonness } from './sources';
import { WordCollector } from './wordCollector';

// Both tables hold singular nouns and adjectives and the verb forms that look
// like them. The language modules recognise the other forms by their endings.

const SPANISH_ADJECTIVE = /(al|ble|ular|olar|ante|ente|ista|ense)$/;
const FRENCH_ADJECTIVE = /(ique|aire|ble|iste|oire)$/;
/** The third person of the present and imperfect, and irregular preterites. */
const SPANISH_FINITE_FORM = /([ae]n?|uvo|ujo|uso|izo|ino|ajo)$/;
const FRENCH_FINITE_FORM = /[aetd]$/;
const FRENCH_PREDICTABLE_FORM =
  /(ée?s?|ai(en)?t|èrent|[ei]r(ont|a)|[âîû]t|ass(e|ent))$/;

/** The present of a regular verb is its infinitive without the last letter. */
function isSpanishPresent(form: string, lemma: string): boolean {
  const stem = lemma.replace(/ar$/, 'a').replace(/[eií]r$/, 'e');
  return form === stem || form === `${stem}n`;
}

/** Leaves out regular endings, attached pronouns and the subjunctive. */
function isIrregularSpanishForm(form: string, lemma: string): boolean {
  const stem = lemma.slice(0, -2);
  if (form.startsWith(stem)) {
    return (
      /^(ían?|úan?|yen?)$/.test(form.slice(stem.length)) || /hizo$/.test(form)
    );
  }
  const hasIndicativeVowel = lemma.endsWith('ar')
    ? /an?$/.test(form)
    : /(en?|o)$/.test(form);
  return (
    SPANISH_FINITE_FORM.test(form) &&
    hasIndicativeVowel &&
    !/iesen?$|[áéí].*(l[aeo]|[mts]e)$/.test(form.slice(stem.length - 2)) &&
    form.length <= lemma.length + 1
  );
}

/** "permita", "tengan", "utilice": the third person of the present subjunctive. */
function isSpanishSubjunctive(form: string, lemma: string): boolean {
  const ending = lemma.endsWith('ar') ? /en?$/ : /an?$/;
  const otherEndings =
    /(a[rs]en?|[íi]d?an?|r(l[ae]|[mts]e))$|[áéíóú].*(l[ae]|[mts]e)$/;
  return (
    ending.test(form) &&
    !otherEndings.test(form) &&
    form.length <= lemma.length + 1
  );
}

export function buildSpanishWords(): Map<string, WordEntry> {
  const words = new WordCollector(readCommonness('spanish'));
  const paradigms = readParadigms('dictionary-es', /./gu);
  const adjectives = new Set(listTaggedWords('es-compromise', /Adjective/));
  const commonVerbs = new Set(listTaggedWords('es-compromise', /Infinitive/));
  const lemmas = new Set(paradigms.map(({ lemma }) => lemma));
  const isVerb = ({ lemma, forms }: Paradigm): boolean =>
    /[aeií]r$/.test(lemma) && forms.some(form => /(mos|[aií]do)$/.test(form));

  for (const { lemma, forms } of paradigms.filter(item => !isVerb(item))) {
    const feminine = forms.find(form => form !== lemma && /a$/.test(form));
    const isAdjective =
      feminine !== undefined ||
      adjectives.has(lemma) ||
      SPANISH_ADJECTIVE.test(lemma);
    const isPlural =
      (/..es$/.test(lemma) && lemmas.has(lemma.slice(0, -2))) ||
      (/..[ao]s$/.test(lemma) && lemmas.has(lemma.slice(0, -1)));
    if (!isPlural && !/(mente|[aei]rse)$/.test(lemma)) {
      words.addReading(lemma, isAdjective ? 'a' : 'n');
    }
    if (feminine) {
      words.addReading(feminine, 'a', {
        commonness: words.getCommonness(lemma),
      });
    }
    // The accent moves in "imágenes".
    forms
      .filter(form => /[áéíóú].+enes$/.test(form))
      .forEach(form =>
        words.addReading(form, 'n', { lemma, inflection: 'plural' }),
      );
  }
  for (const { lemma, forms } of paradigms.filter(isVerb)) {
    const isCommon = commonVerbs.has(lemma);
    if (isCommon && words.entries.has(lemma)) {
      words.addReading(lemma, 'i');
    }
    forms
      .filter(
        form =>
          isSpanishPresent(form, lemma) || isIrregularSpanishForm(form, lemma),
      )
      .filter(form => isCommon || !words.entries.has(form))
      .forEach(form => words.addReading(form, 'v'));
    forms
      .filter(
        form =>
          isCommon && /[aí]d[oa]$|ido$/.test(form) && words.entries.has(form),
      )
      .forEach(form => words.addReading(form, 'p'));
    forms
      .filter(
        form =>
          isCommon &&
          !words.entries.has(form) &&
          (isSpanishSubjunctive(form, lemma) ||
            /(drán?|drían?|ijo)$/.test(form)),
      )
      .forEach(form => words.addReading(form, 'v'));
  }
  return words.entries;
}

function isFrenchParticiple(form: string, forms: string[]): boolean {
  const stem = form.replace(/e$/, '');
  return (
    /[éiuts]$/.test(stem) &&
    [stem, `${stem}e`, `${stem}es`].every(item => forms.includes(item)) &&
    (stem.endsWith('s') || forms.includes(`${stem}s`))
  );
}

/** The classes of a verb form; none where its ending shows them. */
function classifyFrenchForm(
  form: string,
  { lemma, forms }: Paradigm,
): string[] {
  if (form === lemma) {
    return lemma.endsWith('er') ? [] : ['i'];
  }
  // "limité" looks like a noun; "pu" has no feminine.
  if (lemma.endsWith('er') ? form.endsWith('ité') : form.endsWith('u')) {
    return ['p'];
  }
  const isPresent = form === `${lemma.slice(0, -1)}nt`;
  if (
    (FRENCH_PREDICTABLE_FORM.test(form) &&
      form.length > lemma.length &&
      !isPresent) ||
    /ée?s?$|ant$|ât$/.test(form)
  ) {
    return [];
  }
  if (!lemma.endsWith('er') && isFrenchParticiple(form, forms)) {
    return form.endsWith('t') ? ['p', 'v'] : ['p'];
  }
  return FRENCH_FINITE_FORM.test(form) ? ['v'] : [];
}

export function buildFrenchWords(): Map<string, WordEntry> {
  const words = new WordCollector(readCommonness('french'));
  const paradigms = readParadigms('dictionary-fr', /../gu);
  const adjectives = new Set(listTaggedWords('fr-compromise', /Adjective/));
  const commonVerbs = new Set(listTaggedWords('fr-compromise', /Infinitive/));
  const isVerb = ({ forms }: Paradigm): boolean =>
    forms.length > 4 && forms.some(form => /ait$/.test(form));
  const isAdverb = ({ lemma, forms }: Paradigm): boolean =>
    /ment$/.test(lemma) && forms.length === 1;

  for (const { lemma, forms } of paradigms.filter(
    item => !isVerb(item) && !isAdverb(item),
  )) {
    const feminine = forms.find(form => form !== lemma && /e$/.test(form));
    const isAdjective =
      feminine !== undefined ||
      adjectives.has(lemma) ||
      FRENCH_ADJECTIVE.test(lemma);
    words.addReading(lemma, isAdjective ? 'a' : 'n', {
      inflection: /[sxz]$/.test(lemma) ? 'invariant' : 'singular',
    });
    // "travaux"
    forms
      .filter(form => lemma.endsWith('ail') && form.endsWith('aux'))
      .forEach(form =>
        words.addReading(form, 'n', { lemma, inflection: 'plural' }),
      );
    if (feminine) {
      words.addReading(feminine, 'a', {
        commonness: words.getCommonness(lemma),
      });
    }
  }
  for (const paradigm of paradigms.filter(isVerb)) {
    const isCommon =
      commonVerbs.has(paradigm.lemma) || !paradigm.lemma.endsWith('er');
    for (const form of paradigm.forms) {
      const isKnown = words.entries.has(form);
      const classes =
        isKnown && /ée?$/.test(form)
          ? ['p']
          : classifyFrenchForm(form, paradigm);
      if (isCommon || (!isKnown && !form.endsWith('a'))) {
        classes.forEach(wordClass => words.addReading(form, wordClass));
      }
    }
  }
  return words.entries;
}
