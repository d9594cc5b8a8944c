export const billKinds = [
  'utility',
  'invoice',
  'vehicle_payment',
  'vehicle_insurance',
] as const;

export type BillKind = (typeof billKinds)[number];
