/** The top-level fields of `values` whose JSON differs from that in `initialValues`. */
export function getChangedFields<Values extends object>(
  initialValues: NoInfer<{ [Name in keyof Values]?: unknown }>,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name])) {
      changedFields[name] = values[name];
    }
  }
  return changedFields;
}
