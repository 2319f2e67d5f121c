import * as v from 'valibot';
import { MAX_EDGES } from '@/domain/sizing';
import { defineSetting } from '../settings';

const optionsSchema = v.object({
  maxEdge: v.picklist(MAX_EDGES),
  sheet: v.boolean(),
  notes: v.boolean(),
});
export type ExportOptions = v.InferOutput<typeof optionsSchema>;

export const lastExportOptions = defineSetting<ExportOptions>('exportOptions', optionsSchema, {
  maxEdge: 2000,
  sheet: false,
  notes: false,
});
