const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function listIds(value): string[] {
  return JSON.stringify(value ?? {}).match(UUID) ?? [];
}

/**
 * One copy of `request` for each id in `part`, with that id replaced by its counterpart in `foreignRequest`.
 * A counterpart that is not in `storedIds` is the client-made id of a new record, and is skipped.
 */
export function substituteForeignIds(request, foreignRequest, part, storedIds) {
  const foreignIds = listIds(foreignRequest[part]);
  return listIds(request[part]).flatMap((id, index) => {
    const foreignId = foreignIds[index];
    if (id === request.params.siteId || !storedIds.has(foreignId)) {
      return [];
    }
    const json = JSON.stringify(request[part]).replaceAll(id, foreignId);
    return { ...request, [part]: JSON.parse(json) };
  });
}
