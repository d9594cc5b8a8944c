export const reportCss = `
.summary { display: grid; grid-template-columns: 1fr 1fr; gap: 12px 20px; }
.summary dd { font-weight: 600; }
.summary > div, .facts dd, .pair-columns > div { min-width: 0; }

.photo-row-images { width: 340px; }
.photo-row-images img { max-height: 400px; }

.pair { padding: 14px 0; border-bottom: 1px solid var(--border); break-inside: avoid; }
.pair-columns { display: grid; grid-template-columns: 1fr 1fr; gap: 8px 20px; margin-top: 8px; }
.pair img { margin-top: 4px; max-height: 300px; }

.facts { display: grid; grid-template-columns: 76px 1fr; gap: 3px 8px; margin-top: 8px; font-size: 12px; }
.facts dt { color: var(--text-secondary); }
.fingerprint { display: block; font-size: 10px; line-height: 17px; }

.notes { margin-top: 20px; font-size: 11px; }
.notes p { margin-top: 4px; }
`;
