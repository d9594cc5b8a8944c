export const documentTypes = [
  'deed',
  'lease',
  'warranty',
  'manual',
  'permit',
  'other',
] as const;

export type DocumentType = (typeof documentTypes)[number];

const typePatterns: [DocumentType, RegExp][] = [
  ['deed', /\bdeeds?\b/i],
  ['lease', /\b(leases?|tenancy|rental agreement)\b/i],
  ['warranty', /\b(warranty|guarantee)\b/i],
  ['manual', /\b(manual|instructions|handbook|user guide)\b/i],
  ['permit', /\b(permit|licen[cs]e|certificate)\b/i],
];

export function isOwnerOnlyByDefault(type: DocumentType): boolean {
  return type === 'deed' || type === 'lease';
}

export function suggestDocumentType(title: string): DocumentType {
  return (
    typePatterns.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other'
  );
}
