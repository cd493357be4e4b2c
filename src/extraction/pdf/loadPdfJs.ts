export type PdfJs = typeof import('unpdf/pdfjs');

/** Loads pdf.js and its polyfills on first use, to keep them out of start-up. */
export async function loadPdfJs(): Promise<PdfJs> {
  const { installPdfPolyfills } = await import(
    '../../polyfills/installPdfPolyfills'
  );
  installPdfPolyfills();
  return import('unpdf/pdfjs');
}
