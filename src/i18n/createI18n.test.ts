import { createI18n } from './createI18n';

// The Jest setup removes Intl.PluralRules, as Hermes has none.
describe('plurals', () => {
  it.each([
    ['fr', 0, '0 question'],
    ['fr', 1, '1 question'],
    ['fr', 2, '2 questions'],
    ['en', 0, '0 questions'],
    ['en', 1, '1 question'],
    ['es', 0, '0 preguntas'],
    ['de', 1, '1 Frage'],
  ] as const)('in %s, %i is "%s"', (language, count, expected) => {
    const text = createI18n(language).t('quiz.questionCount', { count });

    expect(text.replace(/\s/g, ' ')).toBe(expected);
  });
});

describe('interpolation', () => {
  it('formats a number for the language', () => {
    expect(createI18n('de').t('progress.xp', { value: 12345 })).toBe(
      '12.345 XP',
    );
  });

  it.each(['<b> & "c"', '$t(common.ok)', '{{title}}', '$& and $1'])(
    'keeps the title %s as text',
    title => {
      expect(createI18n('en').t('quiz.deleteMessage', { title })).toContain(
        `“${title}”`,
      );
    },
  );
});
