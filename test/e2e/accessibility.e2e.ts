import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import axe from 'axe-core';
import { launchChromium } from '../../scripts/preview/launchChromium';
import { startBuildServer } from '../../scripts/preview/previewServers';
import { runTour, TOURS, VARIANTS } from '../../scripts/preview/tours/runTour';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

let server;
let browser;

before(async () => {
  server = await startBuildServer();
  browser = await launchChromium();
});

after(async () => {
  await browser.close();
  await server.close();
});

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  // A dialog hides the screen from screen readers, which is all that a phone needs.
  const hasDialog = (await page.getByRole('dialog').count()) > 0;
  const { violations } = await page.evaluate(
    context => window.axe.run(context, { resultTypes: ['violations'] }),
    hasDialog ? '[role=dialog]' : 'body',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            control =>
              `small target: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const variantName of ['light', 'dark']) {
  describe(`the ${variantName} theme`, () => {
    for (const [tourName, tour] of Object.entries(TOURS)) {
      it(`has no serious violation or small target in the ${tourName} states`, async () => {
        const faults = [];

        await runTour({
          browser,
          origin: server.origin,
          tour,
          variant: VARIANTS[variantName],
          onState: async (stateName, { page }) => {
            const found = [
              ...(await findSeriousViolations(page)),
              ...(await findSmallTargets(page)),
            ];
            faults.push(...found.map(fault => `${stateName}, ${fault}`));
          },
        });

        assert.deepEqual(faults, []);
      });
    }
  });
}
