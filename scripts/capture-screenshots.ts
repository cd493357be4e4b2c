// Saves every screen and state as build/screenshots/VARIANT/STATE.png.
// Arguments name the variants and tours to capture; the default is all.
import path from 'node:path';
import { launchChromium } from './preview/launchChromium';
import { startBuildServer } from './preview/previewServers';
import { runTour, TOURS, VARIANTS } from './preview/tours/runTour';

const OUTPUT_DIRECTORY = 'build/screenshots';

function selectEntries<Value>(
  record: Record<string, Value>,
  names: string[],
): [string, Value][] {
  const entries = Object.entries(record);
  const selected = entries.filter(([name]) => names.includes(name));
  return selected.length > 0 ? selected : entries;
}

async function captureScreenshots(names: string[]): Promise<void> {
  const knownNames = Object.keys({ ...VARIANTS, ...TOURS });
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(
      `Expected one of ${knownNames.join(', ')}, got ${unknownName}`,
    );
  }

  const server = await startBuildServer();
  const browser = await launchChromium();
  for (const [variantName, variant] of selectEntries(VARIANTS, names)) {
    const directory = path.join(OUTPUT_DIRECTORY, variantName);
    for (const [tourName, tour] of selectEntries(TOURS, names)) {
      await runTour({
        browser,
        origin: server.origin,
        tour,
        variant,
        onState: async (name, { page }) => {
          await page.screenshot({ path: path.join(directory, `${name}.png`) });
        },
      }).catch((error: Error) => {
        console.error(`${variantName}, ${tourName}: ${error.message}`);
        process.exitCode = 1;
      });
    }
    console.log(directory);
  }
  await browser.close();
  await server.close();
}

captureScreenshots(process.argv.slice(2));
