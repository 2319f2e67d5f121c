/**
 * What every implementation of an adapter must do. A clause returns what it saw as plain data, so
 * that it can run in Jest or in a page, and the test runner compares that with `expected`.
 */
export type Contract<Subject> = Record<
  string,
  { observe(subject: Subject): Promise<unknown>; expected: unknown }
>;

export function failureOf(work: Promise<unknown>): Promise<unknown> {
  return work.then(
    () => 'no failure',
    (error: unknown) => error,
  );
}
