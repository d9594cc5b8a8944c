/** A model's reply to a draft request. */
export function formatProposal(fields = {}) {
  return JSON.stringify({
    title: 'Clear out the full fridge',
    category: 'cleaning',
    unit: null,
    room: null,
    reporter: null,
    dueDate: null,
    ...fields,
  });
}
