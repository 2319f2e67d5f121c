/** A failure whose message is written for the maker and shown as it is. */
export class UserError extends Error {}

export class StorageFullError extends UserError {
  constructor(options?: ErrorOptions) {
    super('Not enough storage', options);
  }
}

/** The message gives the cause alone. Whoever shows it adds the file's name. */
export class UnreadablePhotoError extends UserError {}

export class GoneError extends UserError {
  constructor(what: string) {
    super(`This ${what} has been deleted.`);
  }
}

/** The maker stopped the work. Nothing needs showing. */
export class CancelledError extends Error {}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError('Cancelled');
}

export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
