import { UnreadablePhotoError } from '@/domain/errors';
import type { Jobs } from './browser-jobs';
import type { JobName, JobReply, JobRequest } from './messages';

/** A worker that has had nothing to do for this long is ended, which gives its memory back. */
const IDLE_MS = 30_000;

const idle = new Map<Worker, ReturnType<typeof setTimeout>>();

/** The one that worked last is the warmest. */
function takeWorker(): Worker {
  const worker = [...idle.keys()].at(-1);
  if (!worker) return new Worker(new URL('./render.worker', window.location.href));
  clearTimeout(idle.get(worker));
  idle.delete(worker);
  return worker;
}

function rest(worker: Worker): void {
  const end = (): void => {
    idle.delete(worker);
    worker.terminate();
  };
  idle.set(worker, setTimeout(end, IDLE_MS));
}

/** Runs a job on a worker of its own. The caller limits how many run at once. */
export async function runInWorker<Name extends JobName>(
  name: Name,
  ...args: Parameters<Jobs[Name]>
): Promise<Awaited<ReturnType<Jobs[Name]>>> {
  const worker = takeWorker();
  const reply = await new Promise<JobReply>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<JobReply>) => resolve(data);
    worker.onerror = (event) => {
      worker.terminate();
      reject(new Error(event.message || 'The picture worker could not start'));
    };
    worker.postMessage({ name, args } satisfies JobRequest<Name>);
  });
  rest(worker);
  if ('result' in reply) return reply.result as Awaited<ReturnType<Jobs[Name]>>;
  throw reply.unreadable ? new UnreadablePhotoError(reply.failure) : new Error(reply.failure);
}
