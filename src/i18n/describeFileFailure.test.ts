import { LANGUAGES } from '../domain/entities';
import { ImportError } from '../domain/ImportError';
import { BackupFileError } from '../export/BackupFileError';
import { createI18n } from './createI18n';
import { describeFileFailure } from './describeFileFailure';

const ERRORS = [
  ...(
    [
      ['file-too-large'],
      ['file-too-large', 'unzipped-size'],
      ['file-too-large', 'text-length'],
      ['too-many-pages'],
      ['insufficient-text'],
      ['no-text-layer'],
      ['password-protected'],
      ['corrupt'],
      ['unsupported-format'],
      ['unsupported-format', 'legacy-word'],
      ['unsupported-encoding'],
      ['too-few-questions'],
    ] as const
  ).map(([code, detail]) => new ImportError(code, code, { detail })),
  ...(['damaged', 'too-large', 'newer-version', 'not-a-backup'] as const).map(
    code => new BackupFileError(code, code),
  ),
  new Error('EIO'),
];

describe.each(LANGUAGES)('describeFileFailure in %s', language => {
  const { t } = createI18n(language);
  const failures = ERRORS.map(error => describeFileFailure(error, t));

  it('gives each cause its own title', () => {
    expect(new Set(failures.map(({ title }) => title)).size).toBe(17);
  });

  it('leaves no key or placeholder in any text', () => {
    for (const { title, message } of failures) {
      expect(`${title} ${message}`).not.toMatch(
        /fileFailures|{{|undefined|NaN|\b0\sK/,
      );
    }
  });
});
