import { ownsFiles } from './core';
import type { Json } from './json';

export interface DeliveryTables {
  /** One product's part of an export. */
  delivery: {
    id: string;
    /** Shared by the deliveries that were exported together. */
    runId: string;
    collectionId: string;
    productId: string;
    status: 'running' | 'done' | 'failed';
    options: Json;
    totalBytes: number;
    createdAt: number;
  };
  deliveryFile: {
    id: string;
    deliveryId: string;
    position: number;
    kind: 'image' | 'sheet' | 'notes' | 'audio';
    name: string;
    path: string;
    bytes: number;
    width: number | null;
    height: number | null;
    limitedBySource: 0 | 1;
  };
}

export const DELIVERIES_SQL = `
  CREATE TABLE delivery (
    id TEXT PRIMARY KEY, runId TEXT NOT NULL,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    productId TEXT NOT NULL REFERENCES product ON DELETE CASCADE,
    status TEXT NOT NULL, options TEXT NOT NULL, totalBytes INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX deliveryByCollection ON delivery (collectionId, createdAt);
  CREATE INDEX deliveryByProduct ON delivery (productId);
  CREATE INDEX deliveryByRun ON delivery (runId);
  CREATE INDEX runningDelivery ON delivery (id) WHERE status = 'running';

  CREATE TABLE deliveryFile (
    id TEXT PRIMARY KEY,
    deliveryId TEXT NOT NULL REFERENCES delivery ON DELETE CASCADE,
    position INTEGER NOT NULL, kind TEXT NOT NULL, name TEXT NOT NULL, path TEXT NOT NULL,
    bytes INTEGER NOT NULL, width INTEGER, height INTEGER, limitedBySource INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX fileByDelivery ON deliveryFile (deliveryId, position);
  ${ownsFiles('deliveryFile', 'path')}
`;
