/** The steps of each tutorial. Their text is in the `guide` namespace. */
export const tutorials = {
  introduction: ['record', 'draft', 'team'],
  photoDrafts: ['capture', 'recognize', 'review', 'save'],
  ticketDrafts: ['copy', 'paste', 'review', 'save'],
} as const;

export type TutorialKey = keyof typeof tutorials;
export type TutorialStep = (typeof tutorials)[TutorialKey][number];
