import type { Browser } from 'playwright-core';
import { SAMPLE_DOCUMENTS } from '../../src/assets/samples';
import type { Language } from '../../src/domain/entities';
import { escapeHtml } from '../../src/export/escapeHtml';
import { createDocx, createParagraphXml } from '../../test/support/docxFixture';
import type { UploadFile } from './PreviewSession';

export function createTxtFile(name: string, text: string): UploadFile {
  return { name: `${name}.txt`, bytes: Buffer.from(text) };
}

export function createSampleTxt(language: Language): UploadFile {
  const { title, text } = SAMPLE_DOCUMENTS[language];
  return createTxtFile(title, text);
}

function listSampleParagraphs(language: Language): string[] {
  return SAMPLE_DOCUMENTS[language].text.trim().split('\n\n');
}

export async function createSampleDocx(
  language: Language,
): Promise<UploadFile> {
  const bodyXml = listSampleParagraphs(language)
    .map(paragraph => createParagraphXml(paragraph))
    .join('');
  return {
    name: `${SAMPLE_DOCUMENTS[language].title}.docx`,
    bytes: await createDocx(bodyXml),
  };
}

export async function printPdfFile(
  browser: Browser,
  name: string,
  html: string,
): Promise<UploadFile> {
  const page = await browser.newPage();
  await page.setContent(html);
  const margin = { top: '2cm', right: '2cm', bottom: '2cm', left: '2cm' };
  const bytes = await page.pdf({ format: 'A5', margin });
  await page.close();
  return { name: `${name}.pdf`, bytes };
}

/** The sample text on several pages, as Chromium prints it. */
export function createSamplePdf(
  browser: Browser,
  language: Language,
): Promise<UploadFile> {
  const html = listSampleParagraphs(language)
    .map(paragraph => `<p>${escapeHtml(paragraph)}</p>`)
    .join('');
  return printPdfFile(browser, SAMPLE_DOCUMENTS[language].title, html);
}
