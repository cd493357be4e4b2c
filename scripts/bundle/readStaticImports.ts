import path from 'node:path';
import { buildGraph, loadConfig } from 'metro';
import { PROJECT_ROOT } from '../check-native/reactNativeCli';
import type { ImportGraph } from './bundleRules';
import { convertToModulePath } from './convertToModulePath';

/** Returns Metro's release dependency graph without its `import()` edges. */
export async function readStaticImports(
  entryFile: string,
  platform: string,
): Promise<ImportGraph> {
  const config = {
    ...(await loadConfig({ cwd: PROJECT_ROOT })),
    reporter: { update() {} },
  };
  const graph = await buildGraph(config, {
    entries: [path.join(PROJECT_ROOT, entryFile)],
    platform,
    dev: false,
    minify: false,
  });

  const staticImports: ImportGraph = new Map();
  for (const [absolutePath, { dependencies }] of graph.dependencies) {
    const importedPaths = [...dependencies.values()].flatMap(dependency =>
      // An optional dependency that is not installed has no path.
      'absolutePath' in dependency &&
      dependency.absolutePath &&
      dependency.data.data.asyncType === null
        ? [convertToModulePath(dependency.absolutePath)]
        : [],
    );
    staticImports.set(convertToModulePath(absolutePath), importedPaths);
  }
  return staticImports;
}
