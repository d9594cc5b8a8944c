interface SheetEntry<Content> {
  id: string;
  content: Content;
  /** False during the exit animation, which still shows the last content. */
  isOpen: boolean;
}

export type SheetStackAction<Content> =
  | { type: 'show'; id: string; content: Content }
  | { type: 'close' | 'remove'; id: string };

/** The stack is ordered from bottom to top. */
export function reduceSheetStack<Content>(
  sheets: SheetEntry<Content>[],
  action: SheetStackAction<Content>,
): SheetEntry<Content>[] {
  const { id } = action;
  switch (action.type) {
    case 'show': {
      const entry = { id, content: action.content, isOpen: true };
      return sheets.some(sheet => sheet.id === id)
        ? sheets.map(sheet => (sheet.id === id ? entry : sheet))
        : [...sheets, entry];
    }
    case 'close':
      return sheets.map(sheet =>
        sheet.id === id ? { ...sheet, isOpen: false } : sheet,
      );
    case 'remove':
      return sheets.filter(sheet => sheet.id !== id);
  }
}
