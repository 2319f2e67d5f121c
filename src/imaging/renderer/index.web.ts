import { probe } from '../header/read-header';
import type { Renderer } from '../types';
import { createLanes } from './lanes';
import { runInWorker } from './worker-pool';

/** Each worker may hold a decoded photo, so more cores than this would cost too much memory. */
const MAX_WORKERS = 8;

const lanes = Math.min(MAX_WORKERS, Math.max(2, navigator.hardwareConcurrency));
const schedule = createLanes(lanes);

export const renderer: Renderer = {
  lanes,
  probe,
  render: (file, plans, options) =>
    schedule(() => runInWorker('render', file.body as Blob, plans), options),
  sample: (file, samples, options) =>
    schedule(() => runInWorker('sample', file.body as Blob, samples), options),
  contactSheet: (title, cells) => schedule(() => runInWorker('contactSheet', title, cells)),
};
