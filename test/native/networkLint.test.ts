import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from '../../scripts/check-native/reactNativeCli';

/** In a child process, because ESLint needs globals that the Jest setup removes. */
function lintSource(filePath: string, source: string) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/.bin/eslint',
      '--stdin',
      `--stdin-filename=${filePath}`,
      '--format=json',
    ],
    { cwd: PROJECT_ROOT, input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages;
}

const NETWORK_STATEMENTS = [
  "fetch('/');",
  'export const request = new XMLHttpRequest();',
  "export const socket = new WebSocket('/');",
  "globalThis.fetch('/');",
  "BlobUtil.fetch('GET', '/');",
];

describe('ESLint', () => {
  it.each(['src/screens/Example.tsx', 'src/services/native/example.ts'])(
    'rejects each network API in %s',
    filePath => {
      const rejectedStatements = lintSource(
        filePath,
        NETWORK_STATEMENTS.join('\n'),
      )
        .filter(
          ({ severity, message }) =>
            severity === 2 && message.includes('no network code'),
        )
        .map(({ line }) => NETWORK_STATEMENTS[line - 1]);
      expect(rejectedStatements).toEqual(NETWORK_STATEMENTS);
    },
  );
});
