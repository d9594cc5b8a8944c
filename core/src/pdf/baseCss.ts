import { brandColors } from '../brand/mark';

export const baseCss = `
:root {
  --text: #1c1c1e;
  --text-secondary: #5f5f64;
  --border: #dcdce1;
  --field: #f5f5f7;
  --brand: ${brandColors.green};
  --danger: #be251d;
  --caution: #8f5200;
}
* { box-sizing: border-box; margin: 0; }
body {
  color: var(--text);
  font: 13px/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 26px; line-height: 1.2; }
h2 { font-size: 17px; margin: 24px 0 8px; break-after: avoid; }
h3 { font-size: 15px; font-weight: 600; margin-bottom: 4px; break-after: avoid; }
img { display: block; max-width: 100%; border-radius: 8px; }
table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: 8px 0 8px 12px; border-bottom: 1px solid var(--border); text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th, .overline { color: var(--text-secondary); font-size: 11px; font-weight: 600; letter-spacing: 0.4px; text-transform: uppercase; }

.document-header { margin-bottom: 12px; padding-bottom: 16px; border-bottom: 2px solid var(--brand); }
.brand-row { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; }
.brand-name { flex: 1; color: var(--brand); font-size: 15px; font-weight: 700; }
.site-name { margin-top: 4px; color: var(--text-secondary); font-size: 15px; }

.photo-row { padding: 14px 0; border-bottom: 1px solid var(--border); break-inside: avoid; }
.photo-row-columns { display: flex; align-items: flex-start; gap: 20px; }
.photo-row-images { flex: none; width: 260px; }
.photo-row-images img { max-height: 260px; }
.photo-row-images img + img { margin-top: 8px; }
.photo-row-content { flex: 1; min-width: 0; }

.card { margin: 12px 0; padding: 16px; border-radius: 12px; background: var(--field); break-inside: avoid; }
.secondary { color: var(--text-secondary); }
.danger { color: var(--danger); font-weight: 600; }
.caution { color: var(--caution); font-weight: 600; }
.amount { text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
.multiline { white-space: pre-line; unicode-bidi: plaintext; }
.unbroken { break-inside: avoid; }
`;
