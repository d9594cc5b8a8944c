export const taskCategories = [
  'plumbing',
  'electrical',
  'hvac',
  'appliance',
  'cleaning',
  'pest',
  'repair',
  'painting',
  'locks',
  'grounds',
  'safety',
  'supplies',
  'setup',
  'other',
] as const;

export type TaskCategory = (typeof taskCategories)[number];
