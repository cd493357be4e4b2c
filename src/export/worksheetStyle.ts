import type { PaperSize } from '../services/DeviceServices';

export const PAGE_MARGIN_PT = 48;
const NAVY = '#1a1a2e';
const GOLD = '#ffd700';
const TEXT = '#1a1a1a';
const MUTED_TEXT = '#55606e';
const RULE = '#d5dae1';

/** Colour is only in text and borders: printers drop backgrounds by default. */
export function createWorksheetStyle({ widthPt, heightPt }: PaperSize): string {
  return `
@page {
  size: ${widthPt}pt ${heightPt}pt;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 8.5pt Roboto, Helvetica, Arial, sans-serif;
    color: ${MUTED_TEXT};
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 11pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: ${TEXT};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1, h2 { font-size: 22pt; line-height: 1.2; color: ${NAVY}; }
header { padding-bottom: 10pt; border-bottom: 2.5pt solid ${GOLD}; }

.fields { display: flex; margin-top: 24pt; font-size: 10pt; }
.field { display: flex; flex: 3; white-space: nowrap; font-weight: 600; color: ${NAVY}; }
.field + .field { margin-left: 16pt; }
.field.name { flex: 6; }
.line { flex: 1; margin: 0 4pt 2pt 6pt; border-bottom: 0.75pt solid ${MUTED_TEXT}; }
.instructions { margin: 14pt 0 4pt; font-size: 10pt; font-style: italic; color: ${MUTED_TEXT}; }

/* iOS ignores page-break-inside, but it never splits an inline block. */
.question {
  display: inline-block;
  width: 100%;
  padding: 11pt 0 9pt;
  vertical-align: top;
  page-break-inside: avoid;
  border-bottom: 0.5pt solid ${RULE};
}
.row { display: flex; align-items: flex-start; }
.number { flex: none; min-width: 26pt; white-space: nowrap; font-weight: 700; color: ${NAVY}; }
.stem { white-space: pre-line; }
.blank { display: inline-block; width: 64pt; border-bottom: 0.9pt solid ${TEXT}; }
.choices { display: flex; flex-wrap: wrap; margin: 4pt 0 0 26pt; }
.choice { width: 100%; padding: 2.5pt 10pt 2.5pt 0; }
.two-columns .choice { width: 50%; }
.letter {
  flex: none;
  width: 16pt;
  height: 16pt;
  margin-right: 7pt;
  border: 0.75pt solid ${NAVY};
  border-radius: 50%;
  font-size: 8.5pt;
  font-weight: 700;
  line-height: 14.5pt;
  text-align: center;
  color: ${NAVY};
}

.answer-key { page-break-before: always; }
.subtitle { margin-top: 3pt; color: ${MUTED_TEXT}; }
.key-columns { display: flex; margin-top: 10pt; font-size: 10pt; line-height: 16pt; }
.key-column { flex: 1; }
.key-column + .key-column { margin-left: 20pt; }
.key-entry { padding: 3pt 0; border-bottom: 0.5pt solid ${RULE}; page-break-inside: avoid; }
`;
}
