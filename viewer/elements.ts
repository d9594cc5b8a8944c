function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The viewer page has no element with id ${id}`);
  }
  return element;
}

export const scroller = getElement('scroller');
export const content = getElement('content');
export const zoomInButton = getElement('zoom-in');
export const zoomOutButton = getElement('zoom-out');
