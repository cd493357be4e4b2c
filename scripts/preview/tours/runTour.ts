import type { Browser } from 'playwright-core';
import { LONG_TEXT_QUIZ } from '../../../dev/seed/longTextQuiz';
import { CELL_QUIZ } from '../../../dev/seed/seedQuizzes';
import { PreviewSession, type SessionOptions } from '../PreviewSession';
import { tourFaults, tourImport } from './importTours';
import { tourLibrary, tourQuizDetail, tourSettings } from './managementTours';
import { tourFlashcards, tourQuiz } from './studyTours';
import type { Tour } from './Tour';

/** Longer than the slowest transition. */
const ANIMATION_WAIT_MS = 500;

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** A browser has no font scale, so this doubles the text that a phone would. */
const DOUBLE_TEXT_CSS = `
  :is(div, h1)[dir='auto']:not([data-testid='scale-capped-text']) { zoom: 2; }
  :is(input, textarea):not([data-testid='scale-capped-text']) {
    font-size: 32px !important;
    line-height: 48px !important;
  }`;

/** Together they pass through every screen and state. */
export const TOURS: Record<string, Tour> = {
  import: tourImport,
  library: tourLibrary,
  detail: tourQuizDetail,
  quiz: tourQuiz,
  flashcards: tourFlashcards,
  settings: tourSettings,
  faults: tourFaults,
};

export interface Variant extends SessionOptions {
  hasDoubleText?: boolean;
  hasLongContent?: boolean;
}

export const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  german: { language: 'de', viewport: { width: 360, height: 760 } },
  spanish: { language: 'es', viewport: { width: 360, height: 760 } },
  french: { language: 'fr', viewport: { width: 360, height: 760 } },
  'large-text': { hasDoubleText: true },
  'long-content': { hasLongContent: true },
};

interface TourRun {
  browser: Browser;
  origin: string;
  tour: Tour;
  variant: Variant;
  onState(name: string, session: PreviewSession): Promise<void>;
}

export async function runTour({
  browser,
  origin,
  tour,
  variant: { hasDoubleText, hasLongContent, ...options },
  onState,
}: TourRun): Promise<void> {
  const session = await PreviewSession.create(browser, origin, options);
  const { page } = session;
  try {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    if (hasDoubleText) {
      await page.addInitScript(css => {
        const sheet = new CSSStyleSheet();
        sheet.replaceSync(css);
        document.adoptedStyleSheets = [sheet];
      }, DOUBLE_TEXT_CSS);
    }
    await tour({
      session,
      quiz: hasLongContent ? LONG_TEXT_QUIZ : CELL_QUIZ,
      seedQuery: hasLongContent ? '?seed=long' : '?seed',
      visitState: async name => {
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await onState(name, session);
      },
    });
  } finally {
    await session.close();
  }
}
