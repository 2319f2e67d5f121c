import type { Jobs } from './browser-jobs';

export type JobName = keyof Jobs;

export interface JobRequest<Name extends JobName = JobName> {
  name: Name;
  args: Parameters<Jobs[Name]>;
}

/** An error's class does not survive a message, so the reply says which it was. */
export type JobReply = { result: unknown } | { failure: string; unreadable: boolean };
