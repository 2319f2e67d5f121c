import { UserError } from '@/domain/errors';
import type { Ingested } from '@/library/ingest';

/** A shot that could not be read must not vanish without a word. */
export async function mustBeStored(storing: Promise<Ingested>): Promise<void> {
  const [refusal] = (await storing).refused;
  if (refusal) throw new UserError(`The shot was not saved. ${refusal.message}`);
}
