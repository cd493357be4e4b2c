import { spawnSync } from 'node:child_process';

const TEXT_PATH = 'test/fixtures/text/history-of-science.txt';

function runCommand(...args) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/generate-quiz.ts', ...args],
    { encoding: 'utf8' },
  );
}

describe('generate-quiz', () => {
  it('prints the language and the questions as JSON', () => {
    const choice = { text: expect.any(String), isCorrect: expect.any(Boolean) };
    const question = {
      stem: expect.stringContaining('____'),
      choices: [choice, choice, choice, choice],
      sourceSentence: expect.any(String),
      sourcePage: null,
    };
    const { status, stdout } = runCommand(TEXT_PATH, '--count', '5', '--json');
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      language: 'en',
      questions: Array(5).fill(question),
    });
  });

  it('prints the paragraphs as JSON with --text', () => {
    const { status, stdout } = runCommand(TEXT_PATH, '--text', '--json');
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      paragraphs: expect.arrayContaining([expect.any(String)]),
    });
  });

  it("exits with 1 and prints the error's code for a refused file", () => {
    const { status, stdout } = runCommand(
      'test/fixtures/pdf/user-password.pdf',
      '--json',
    );
    expect(status).toBe(1);
    expect(JSON.parse(stdout)).toEqual({ error: 'password-protected' });
  });

  it.each([
    ['--count', '51', '--count must be in 5..50, got 51'],
    ['--language', 'it', '--language must be one of en,es,fr,de, got it'],
    [
      '--pages',
      '3-2',
      '--pages must be FIRST-LAST with 1 <= FIRST <= LAST, got 3-2',
    ],
  ])('exits with 2 for %s %s', (option, value, message) => {
    expect(runCommand(TEXT_PATH, option, value)).toMatchObject({
      status: 2,
      stdout: '',
      stderr: `${message}\n`,
    });
  });
});
