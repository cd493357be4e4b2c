import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

type PlatformLinks = Record<'android' | 'ios', { sourceDir?: string } | null>;

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(
  scriptPath: string,
  scriptArguments: string[],
): string {
  return execFileSync(
    process.execPath,
    [path.join('node_modules/react-native', scriptPath), ...scriptArguments],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

export function runReactNativeCli(cliArguments: string[]): string {
  return runReactNativeScript('cli.js', cliArguments);
}

/** Returns the libraries that autolinking finds, by package name. */
export function readAutolinkedLibraries(): Record<
  string,
  { platforms: PlatformLinks }
> {
  return JSON.parse(runReactNativeCli(['config'])).dependencies;
}
