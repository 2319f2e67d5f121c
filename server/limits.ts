import { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { StartError, type Config } from './config';
import { Failure } from './failure';

/** Each count throws a `Failure` once its limit is spent. */
export interface Limits {
  countClient(key: string): Promise<void>;
  countModelCall(): Promise<void>;
  close(): void;
}

const MINUTE_SEC = 60;
const DAY_SEC = 24 * 60 * 60;

async function connectStore(url: string): Promise<Redis> {
  const store = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: 2000,
  });
  // It reconnects by itself, and each request that fails meanwhile is logged.
  store.on('error', () => undefined);
  await store.connect().catch(() => {
    store.disconnect();
    throw new StartError('The server at REDIS_URL cannot be reached, or refused the password.');
  });
  return store;
}

export async function openLimits(config: Config): Promise<Limits> {
  const store = config.REDIS_URL ? await connectStore(config.REDIS_URL) : null;

  function counter(name: string, points: number, duration: number, spent: string) {
    const options = { keyPrefix: `suggestions:${name}`, points, duration };
    const limiter = store
      ? new RateLimiterRedis({ ...options, storeClient: store })
      : new RateLimiterMemory(options);
    return async (key = 'all'): Promise<void> => {
      await limiter.consume(key).catch((outcome: unknown) => {
        // A request that cannot be counted is not served: the bill matters more than uptime.
        throw outcome instanceof RateLimiterRes
          ? new Failure(429, spent, outcome.msBeforeNext / 1000)
          : new Failure(503, 'The store of the rate limits cannot be reached.');
      });
    };
  }

  return {
    countClient: counter('client', config.REQUESTS_PER_MINUTE, MINUTE_SEC, 'Too many requests.'),
    countModelCall: counter('day', config.REQUESTS_PER_DAY, DAY_SEC, 'The daily cap is reached.'),
    close: () => store?.disconnect(),
  };
}
