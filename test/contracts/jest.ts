import type { Contract } from './contract';

/** Declares a Jest test for each clause of a contract. */
export function meetsContract<Subject>(contract: Contract<Subject>, subject: () => Subject): void {
  test.each(Object.entries(contract))('%s', async (_name, clause) => {
    expect(await clause.observe(subject())).toEqual(clause.expected);
  });
}
