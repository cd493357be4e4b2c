import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from 'playwright-core';
import type { Language } from '../../src/domain/entities';
import { createI18n, type Translate } from '../../src/i18n/createI18n';

const UPLOAD_DIRECTORY = 'build/uploads';
const ACTION_TIMEOUT_MS = 60_000;
/** The first load waits for Vite to bundle the dependencies. */
const NAVIGATION_TIMEOUT_MS = 300_000;

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
};

export interface UploadFile {
  name: string;
  bytes: Uint8Array;
}

export interface SessionOptions extends BrowserContextOptions {
  language?: Language;
}

/** One learner's browser profile, with the actions that every flow needs. */
export class PreviewSession {
  readonly page: Page;
  readonly language: Language;
  readonly t: Translate;
  private readonly origin: string;

  private constructor(page: Page, origin: string, language: Language) {
    this.page = page;
    this.origin = origin;
    this.language = language;
    this.t = createI18n(language).t;
  }

  static async create(
    browser: Browser,
    origin: string,
    { language = 'en', ...options }: SessionOptions = {},
  ): Promise<PreviewSession> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: LOCALES[language],
      ...options,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    return new PreviewSession(await context.newPage(), origin, language);
  }

  /** `query` is the preview's query string, such as `?seed`. */
  async launchApp(query = ''): Promise<void> {
    await this.page.goto(`${this.origin}/app.html${query}`);
    await this.page
      .locator('#root > *')
      .waitFor({ timeout: NAVIGATION_TIMEOUT_MS });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).first().click();
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  waitForText(text: string): Promise<void> {
    const matches = this.page.getByText(text, { exact: true });
    return matches.filter({ visible: true }).first().waitFor();
  }

  /** Presses a dialog's button and waits until the dialog has closed. */
  async closeDialog(buttonName: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByRole('button', { name: buttonName }).click();
    await dialog.waitFor({ state: 'detached' });
  }

  /** Presses a button that opens the file chooser, and chooses `file`. */
  async chooseFile(buttonName: string, file: UploadFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    // Through the disk, because Playwright refuses a buffer over 50 MB.
    const filePath = path.join(UPLOAD_DIRECTORY, randomUUID(), file.name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, file.bytes);
    await chooser.setFiles(filePath);
  }

  /** Presses a button that shares a text file, and returns that file. */
  async downloadFile(buttonName: string | RegExp): Promise<UploadFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
  }

  /** Drags `target` sideways and leaves the pointer down. */
  async dragHorizontally(target: Locator, distance: number): Promise<void> {
    await target.hover();
    const box = (await target.boundingBox())!;
    const x = box.x + box.width / 2;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 12 });
  }

  async swipeHorizontally(target: Locator, distance: number): Promise<void> {
    await this.dragHorizontally(target, distance);
    await this.page.mouse.up();
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
