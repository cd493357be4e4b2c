/** Maps each module path, relative to the project root, to those it imports. */
export type ImportGraph = Map<string, string[]>;

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$/;

/** Modules that only `import()` may reach, because evaluating them delays start-up. */
const LAZY_MODULE_PATTERNS = [
  /^node_modules\/(unpdf|jszip|saxen|zod|tinyld)\//,
  /^src\/generation\/(languages|lexicon|categories|taxonomy|keywords)\//,
];

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
}

/** Returns the shortest import chain from `entryPath` to each lazy module that it reaches. */
export function findEagerImportChains(
  staticImports: ImportGraph,
  entryPath: string,
): string[][] {
  const eagerChains: string[][] = [];
  const chains = new Map([[entryPath, [entryPath]]]);
  // Breadth-first: iterating a Map also visits the entries added meanwhile.
  for (const [modulePath, chain] of chains) {
    if (LAZY_MODULE_PATTERNS.some(pattern => pattern.test(modulePath))) {
      eagerChains.push(chain);
      continue;
    }
    for (const importedPath of staticImports.get(modulePath) ?? []) {
      if (!chains.has(importedPath)) {
        chains.set(importedPath, [...chain, importedPath]);
      }
    }
  }
  return eagerChains;
}
