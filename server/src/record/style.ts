import { colors } from '@frostlane/core/theme';

export const RECORD_STYLE = `
.lead { font-size: 9.5pt; font-weight: 600; }
.columns > .wide { flex: 1.3; }
.pair { display: flex; justify-content: space-between; padding: 0.3mm 0; }
.verdict {
  display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 4mm;
  padding: 2.5mm 3.5mm; border-radius: 3mm;
}
.verdict strong { font-size: 10.5pt; }
.none, li { background: ${colors.tile}; }
.passed { color: ${colors.success}; background: ${colors['success-tint']}; }
.flagged { color: ${colors.danger}; background: ${colors['danger-tint']}; }
.signature {
  display: block; width: 100%; overflow: visible; border-bottom: 1px solid ${colors['input-line']};
  fill: none; stroke: ${colors.ink}; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round;
}
figure { break-inside: avoid; }
figure svg { display: block; }
figcaption { margin: 1mm 0 2mm; font-size: 7.5pt; }
.readings { display: grid; grid-template-columns: repeat(5, 1fr); gap: 0.6mm 1.5mm; font-size: 7.5pt; }
.readings li {
  display: flex; flex-wrap: wrap; justify-content: space-between; padding: 0.3mm 1.5mm; border-radius: 1mm;
  break-inside: avoid;
}
`;
