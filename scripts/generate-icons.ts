/** Renders the icons and launch images of both platforms from src/assets/icon. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  IMAGE_SPECIFICATIONS,
  type ImageSpecification,
} from './generate-icons/imageSpecifications';
import { launchChromium } from './preview/launchChromium';

const PROJECT_ROOT = path.resolve(__dirname, '..');

function buildImageHtml({
  sizePx,
  background = 'none',
  cornerRadius = '0',
  markFileName,
  markScale = 1,
}: ImageSpecification): string {
  const mark = markFileName
    ? readFileSync(
        path.join(PROJECT_ROOT, 'src/assets/icon', markFileName),
        'utf8',
      )
    : '';
  return `<!doctype html>
    <style>
      body { margin: 0; }
      div {
        display: flex; align-items: center; justify-content: center;
        width: ${sizePx}px; height: ${sizePx}px; overflow: hidden;
        background: ${background}; border-radius: ${cornerRadius};
      }
      svg { flex: none; width: ${sizePx * markScale}px; }
    </style>
    <div>${mark}</div>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGE_SPECIFICATIONS) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(buildImageHtml(image));
      // The App Store refuses an icon that has an alpha channel.
      const isOpaque = Boolean(image.background) && !image.cornerRadius;
      await page.screenshot({
        path: path.join(PROJECT_ROOT, image.outputPath),
        omitBackground: !isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${IMAGE_SPECIFICATIONS.length} images`);
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
