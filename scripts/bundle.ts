/** Builds and checks the release bundle of each platform, in build/bundle. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  findDevelopmentModules,
  findEagerImportChains,
} from './bundle/bundleRules';
import { convertToModulePath } from './bundle/convertToModulePath';
import { readStaticImports } from './bundle/readStaticImports';
import { PROJECT_ROOT, runReactNativeCli } from './check-native/reactNativeCli';

const ENTRY_FILE = 'index.js';
const PLATFORMS = ['android', 'ios'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  execFileSync(
    path.join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function readBundledModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(convertToModulePath);
}

async function buildBundle(platform: string): Promise<void> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // Like Gradle and Xcode, leave minification to hermesc.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${ENTRY_FILE}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const modules = readBundledModules(sourceMapPath);
  const staticImports = await readStaticImports(ENTRY_FILE, platform);
  const violations = [
    ...findDevelopmentModules(modules).map(
      module => `Development code is bundled: ${module}`,
    ),
    ...findEagerImportChains(staticImports, ENTRY_FILE).map(
      chain => `Loaded at start-up: ${chain.join(' > ')}`,
    ),
  ];
  if (violations.length > 0) {
    throw new Error(
      `The ${platform} bundle is invalid:\n${violations.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modules.length} modules, ${sizeMegabytes} MB of bytecode`,
  );
}

async function buildBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    await buildBundle(platform);
  }
}

buildBundles().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
