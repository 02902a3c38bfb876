/** Narrows a value that a test's arrangement guarantees, and fails the test where it is absent. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error(`Expected a value, found ${value}`);
  return value;
}
