/** Returns the fields of `values` that are defined and differ from those of `original`. */
export function pickChangedFields<T extends object>(
  original: { [Key in keyof T]?: unknown } & object,
  values: T,
): Partial<T> {
  const changedFields: Partial<T> = {};
  for (const key of Object.keys(values) as (keyof T)[]) {
    if (values[key] !== undefined && values[key] !== original[key]) {
      changedFields[key] = values[key];
    }
  }
  return changedFields;
}

export function isEmptyObject(value: object): boolean {
  return Object.keys(value).length === 0;
}

/** Compares two objects of the same type field by field, by identity. */
export function hasSameFields<T extends object>(first: T, second: T): boolean {
  return (
    first === second ||
    (Object.keys(first) as (keyof T)[]).every(key => first[key] === second[key])
  );
}
