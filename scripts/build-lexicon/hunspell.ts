import { readSource } from './sources';

interface AffixRule {
  isPrefix: boolean;
  removed: string;
  added: string;
  condition: RegExp;
}

export interface Paradigm {
  lemma: string;
  forms: string[];
}

function readAffixRules(packageName: string): Map<string, AffixRule[]> {
  const rules = new Map<string, AffixRule[]>();
  for (const line of readSource(`${packageName}/index.aff`).split('\n')) {
    const [kind, flag, removed, added, condition] = line.trim().split(/\s+/);
    if (/^[PS]FX$/.test(kind) && condition && !added.includes("'/")) {
      const isPrefix = kind === 'PFX';
      rules.set(flag, [
        ...(rules.get(flag) ?? []),
        {
          isPrefix,
          removed: removed.replace(/^0$/, ''),
          added: added.split('/')[0].replace(/^0$/, ''),
          condition: new RegExp(isPrefix ? `^${condition}` : `${condition}$`),
        },
      ]);
    }
  }
  return rules;
}

/** Expands each lowercase word of a Hunspell dictionary into its forms. */
export function readParadigms(
  packageName: string,
  flagPattern: RegExp,
): Paradigm[] {
  const rulesByFlag = readAffixRules(packageName);
  return readSource(`${packageName}/index.dic`)
    .split('\n')
    .map(line => line.trim().split('/'))
    .filter(([lemma]) => /^\p{Ll}{2,}$/u.test(lemma))
    .flatMap(([lemma, flags = '']) => {
      const rules = (flags.match(flagPattern) ?? [])
        .flatMap(flag => rulesByFlag.get(flag) ?? [])
        .filter(rule => rule.condition.test(lemma));
      const forms = rules
        .filter(rule => !rule.isPrefix)
        .map(
          ({ removed, added }) =>
            lemma.slice(0, lemma.length - removed.length) + added,
        );
      const prefixes = rules
        .filter(rule => rule.isPrefix && rule.removed === '')
        .map(rule => rule.added)
        .filter(prefix => /^\p{Ll}+$/u.test(prefix));
      return ['', ...prefixes].map(prefix => ({
        lemma: prefix + lemma,
        forms: [...new Set([lemma, ...forms])].map(form => prefix + form),
      }));
    });
}
