import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** A request that cannot be served. The message is sent and logged, so it is always our own text. */
export class Failure extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}
