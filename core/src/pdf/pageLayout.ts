/** US Letter, in points. */
export const pageLayout = { width: 612, height: 792, margin: 42 } as const;
