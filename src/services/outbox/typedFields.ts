import type { Change } from './change';

/** The request fields that a user types and does not pick, in display order. */
const typedFieldNames = [
  'title',
  'name',
  'payee',
  'payerName',
  'text',
  'caption',
  'description',
  'actionTaken',
  'summary',
  'steps',
  'room',
  'reporter',
  'trade',
  'phone',
  'email',
  'location',
  'qty',
  'reorderAt',
  'amount',
  'monthlyAmount',
  'openingBalance',
  'lateFee',
  'payUrl',
  'accountLast4',
  'notes',
] as const;

export interface TypedField {
  name: (typeof typedFieldNames)[number];
  text: string;
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) {
    return (value as { text: string }[])
      .map((step, index) => `${index + 1}. ${step.text}`)
      .join('\n');
  }
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

/** The text that the user would lose by discarding the change. */
export function listTypedFields({ request }: Change): TypedField[] {
  const body = (request.body ?? {}) as Record<string, unknown>;
  return typedFieldNames
    .map(name => ({ name, text: formatValue(body[name]) }))
    .filter(({ text }) => text !== '');
}
