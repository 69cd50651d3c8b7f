import { colors } from '@frostlane/core/theme';
import { FONT_FACES } from './fonts';

export const pageStyle = (title: string): string => `
${FONT_FACES}
@page {
  size: A4; margin: 12mm 14mm 14mm; font: 7.5pt Poppins, sans-serif; color: ${colors.muted};
  @bottom-right { content: ${JSON.stringify(title)} " · Page " counter(page) " of " counter(pages); }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 8.5pt/1.45 Poppins, sans-serif; color: ${colors.ink}; background: ${colors.white};
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
@media screen { body { max-width: 210mm; margin: auto; padding: 12mm 14mm; } }
@media screen and (max-width: 190mm) { body { padding: 6mm; zoom: 0.85; } }
h1, h2, strong, th { font-weight: 600; }
bdi { white-space: pre-wrap; }
header {
  display: flex; align-items: center; gap: 2.5mm; padding-bottom: 3mm;
  border-bottom: 1mm solid ${colors.brand};
}
header > strong { flex: 1 0 auto; font-size: 17pt; }
header > div { text-align: right; }
h1 { font-size: 13pt; }
h2 { margin-bottom: 1mm; font-size: 7.5pt; letter-spacing: 0.05em; text-transform: uppercase; color: ${colors.muted}; break-after: avoid; }
main > *, footer { margin-top: 4mm; }
footer { padding-top: 2mm; border-top: 1px solid ${colors.line}; font-size: 7.5pt; color: ${colors.muted}; break-inside: avoid; break-before: avoid; }
table { width: 100%; border-collapse: collapse; font: inherit; }
tr { break-inside: avoid; }
th, td { padding: 0.5mm 0; text-align: left; vertical-align: top; text-wrap: pretty; }
tfoot { display: table-row-group; border-top: 1px solid ${colors['input-line']}; font-size: 10pt; }
.figure { padding-left: 2mm; text-align: right; white-space: nowrap; }
.muted { color: ${colors.muted}; }
.columns { display: flex; gap: 4mm; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
.card { padding: 3mm 3.5mm; border: 1px solid ${colors.line}; border-radius: 3mm; }
`;
