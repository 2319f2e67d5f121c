import { UnreadablePhotoError } from '@/domain/errors';
import type { Pixels } from '@/domain/pixels';
import type { Jpeg } from '../types';
import { jobs } from './browser-jobs';
import type { JobReply, JobRequest } from './messages';

type Made = Jpeg | Pixels;

async function answer({ name, args }: JobRequest): Promise<void> {
  try {
    const result = await (jobs[name] as (...given: typeof args) => Promise<Made | Made[]>)(...args);
    const transfer = [result]
      .flat()
      .map((made) => ('bytes' in made ? made.bytes : made.data).buffer);
    self.postMessage({ result } satisfies JobReply, { transfer });
  } catch (error) {
    const failure = error instanceof Error ? error.message : String(error);
    self.postMessage({
      failure,
      unreadable: error instanceof UnreadablePhotoError,
    } satisfies JobReply);
  }
}

self.onmessage = ({ data }: MessageEvent<JobRequest>) => void answer(data);
