import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

/** Maps each dotted key, such as `result.messages.strong.0`, to its string. */
function flattenStrings(value, key = ''): Record<string, string> {
  if (typeof value === 'string') {
    return { [key]: value };
  }
  const children = Object.entries(value).map(([name, child]) =>
    flattenStrings(child, key ? `${key}.${name}` : name),
  );
  return Object.assign({}, ...children);
}

function listPlaceholders(translation) {
  return Object.entries(flattenStrings(translation))
    .flatMap(([key, text]) =>
      (text.match(/{{.*?}}/g) ?? []).map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .sort();
}

describe.each(Object.entries({ es, fr, de }))('%s', (_, translation) => {
  it('has exactly the English keys', () => {
    expect(Object.keys(flattenStrings(translation)).sort()).toEqual(
      Object.keys(flattenStrings(en)).sort(),
    );
  });

  it('has the English placeholders in each string', () => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
  });
});

describe.each(Object.entries({ en, es, fr, de }))('%s', (_, translation) => {
  it('has no empty string', () => {
    const entries = Object.entries(flattenStrings(translation));

    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it.each(['excellent', 'strong', 'keepGoing', 'tryFlashcards'])(
    'has 3 different messages for the %s tier',
    tier => {
      expect(new Set(translation.result.messages[tier]).size).toBe(3);
    },
  );
});
