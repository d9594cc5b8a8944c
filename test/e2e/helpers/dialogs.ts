export function getDialog(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}
