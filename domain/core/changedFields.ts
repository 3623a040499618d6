/** An update carries only the changed fields, so that the last write wins per field. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Partial<Fields>>,
  next: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const fieldName of Object.keys(next) as (keyof Fields)[]) {
    if (JSON.stringify(previous[fieldName]) !== JSON.stringify(next[fieldName])) {
      changedFields[fieldName] = next[fieldName];
    }
  }
  return changedFields;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}

/** JSON drops `undefined`, so both stores treat such a field as absent. */
export function omitUndefinedFields<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}
