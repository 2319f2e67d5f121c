import type { PhotoFormat } from '@/domain/photo-format';
import type { ListingFormat, ViewRatio } from '@/domain/ratio';
import type { Json } from './json';

/** Times are milliseconds since 1970. Paths are relative to the library's folder. */
export interface CoreTables {
  identity: { id: string };
  setting: { key: string; value: Json };
  looseFile: { path: string };
  collection: { id: string; name: string; createdAt: number; updatedAt: number };
  photo: {
    id: string;
    collectionId: string;
    path: string;
    /** The folder of the pictures derived from it. */
    cachePath: string;
    /** The name that the file came with. */
    name: string;
    format: PhotoFormat;
    bytes: number;
    width: number;
    height: number;
    takenAt: number | null;
    createdAt: number;
  };
  measurement: { photoId: string; version: number; data: Json };
  reference: {
    id: string;
    collectionId: string;
    photoId: string;
    label: string;
    createdAt: number;
    updatedAt: number;
  };
  recipe: {
    id: string;
    collectionId: string;
    name: string;
    lightingNotes: string;
    /** The adjustments that the next batch starts with. */
    look: Json | null;
    createdAt: number;
    updatedAt: number;
  };
  recipeView: {
    id: string;
    recipeId: string;
    position: number;
    name: string;
    ratio: ViewRatio;
    referenceId: string | null;
    guide: Json;
    /** The camera settings last used for this view. */
    camera: Json | null;
  };
  batch: {
    id: string;
    collectionId: string;
    recipeId: string;
    name: string;
    look: Json | null;
    /** Where view-by-view shooting resumes. */
    shoot: Json | null;
    createdAt: number;
    updatedAt: number;
  };
  product: {
    id: string;
    collectionId: string;
    batchId: string;
    position: number;
    name: string;
    sku: string;
    materials: string;
    size: string;
    format: ListingFormat;
    listingOrder: Json;
    sizePhoto: Json | null;
    revision: number;
    exportedRevision: number | null;
    createdAt: number;
    updatedAt: number;
  };
  slot: {
    id: string;
    productId: string;
    /** The recipe view that it copies. The view may since have changed or gone. */
    viewId: string;
    position: number;
    name: string;
    ratio: ViewRatio;
    guide: Json;
    referencePhotoId: string | null;
    selectedId: string | null;
    skipReason: string | null;
    /** The maker's own wording. Null means composed from the listing details. */
    altText: string | null;
    updatedAt: number;
  };
  candidate: {
    id: string;
    slotId: string;
    photoId: string;
    source: 'camera' | 'library';
    edit: Json;
    /** Where the maker tapped the product, in fractions of the source. */
    hint: Json | null;
    capturedAt: number;
    updatedAt: number;
  };
}

/** Keeps `looseFile` in step with a table whose rows own the files named in the given columns. */
export function ownsFiles(table: string, ...columns: string[]): string {
  const of = (row: string): string[] => columns.map((column) => `${row}.${column}`);
  return `
    CREATE TRIGGER ${table}Claims AFTER INSERT ON ${table} BEGIN
      DELETE FROM looseFile WHERE path IN (${of('new').join(', ')});
    END;
    CREATE TRIGGER ${table}Releases AFTER DELETE ON ${table} BEGIN
      INSERT OR IGNORE INTO looseFile VALUES (${of('old').join('), (')});
    END;`;
}

/** A photo lives while a candidate, a reference or a slot uses it. */
function dropsUnusedPhoto(name: string, event: string, column: string): string {
  return `
    CREATE TRIGGER ${name} AFTER ${event} WHEN old.${column} IS NOT NULL BEGIN
      DELETE FROM photo WHERE id = old.${column}
        AND NOT EXISTS (SELECT 1 FROM candidate WHERE photoId = old.${column})
        AND NOT EXISTS (SELECT 1 FROM reference WHERE photoId = old.${column})
        AND NOT EXISTS (SELECT 1 FROM slot WHERE referencePhotoId = old.${column});
    END;`;
}

export const CORE_SQL = `
  CREATE TABLE identity (id TEXT NOT NULL) STRICT;
  CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  CREATE TABLE looseFile (path TEXT PRIMARY KEY) STRICT;

  CREATE TABLE collection (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    path TEXT NOT NULL, cachePath TEXT NOT NULL, name TEXT NOT NULL, format TEXT NOT NULL,
    bytes INTEGER NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL,
    takenAt INTEGER, createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photoByCollection ON photo (collectionId, bytes);
  ${ownsFiles('photo', 'path', 'cachePath')}

  CREATE TABLE measurement (
    photoId TEXT PRIMARY KEY REFERENCES photo ON DELETE CASCADE,
    version INTEGER NOT NULL, data TEXT NOT NULL
  ) STRICT;

  CREATE TABLE reference (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    photoId TEXT NOT NULL UNIQUE REFERENCES photo,
    label TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX referenceByCollection ON reference (collectionId, createdAt);

  CREATE TABLE recipe (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    name TEXT NOT NULL, lightingNotes TEXT NOT NULL, look TEXT,
    createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX recipeByCollection ON recipe (collectionId);

  CREATE TABLE recipeView (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    position INTEGER NOT NULL, name TEXT NOT NULL, ratio TEXT NOT NULL,
    referenceId TEXT REFERENCES reference ON DELETE SET NULL,
    guide TEXT NOT NULL, camera TEXT
  ) STRICT;
  CREATE INDEX viewByRecipe ON recipeView (recipeId, position);
  CREATE INDEX viewByReference ON recipeView (referenceId);

  CREATE TABLE batch (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    recipeId TEXT NOT NULL REFERENCES recipe,
    name TEXT NOT NULL, look TEXT, shoot TEXT, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX batchByCollection ON batch (collectionId, createdAt);
  CREATE INDEX batchByRecipe ON batch (recipeId);

  CREATE TABLE product (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    batchId TEXT NOT NULL REFERENCES batch ON DELETE CASCADE,
    position INTEGER NOT NULL, name TEXT NOT NULL,
    sku TEXT NOT NULL, materials TEXT NOT NULL, size TEXT NOT NULL,
    format TEXT NOT NULL, listingOrder TEXT NOT NULL, sizePhoto TEXT,
    revision INTEGER NOT NULL, exportedRevision INTEGER,
    createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX productByCollection ON product (collectionId, createdAt);
  CREATE INDEX productByBatch ON product (batchId, position, id);
  CREATE TRIGGER emptyBatchGoes AFTER DELETE ON product BEGIN
    DELETE FROM batch WHERE id = old.batchId
      AND NOT EXISTS (SELECT 1 FROM product WHERE batchId = old.batchId);
  END;

  CREATE TABLE slot (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES product ON DELETE CASCADE,
    viewId TEXT NOT NULL, position INTEGER NOT NULL,
    name TEXT NOT NULL, ratio TEXT NOT NULL, guide TEXT NOT NULL,
    referencePhotoId TEXT REFERENCES photo,
    selectedId TEXT REFERENCES candidate ON DELETE SET NULL,
    skipReason TEXT, altText TEXT, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX slotByProduct ON slot (productId, position);
  CREATE INDEX slotByReference ON slot (referencePhotoId);
  CREATE INDEX slotBySelection ON slot (selectedId);

  CREATE TABLE candidate (
    id TEXT PRIMARY KEY,
    slotId TEXT NOT NULL REFERENCES slot ON DELETE CASCADE,
    photoId TEXT NOT NULL REFERENCES photo,
    source TEXT NOT NULL, edit TEXT NOT NULL, hint TEXT,
    capturedAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX candidateBySlot ON candidate (slotId, capturedAt);
  CREATE INDEX candidateByPhoto ON candidate (photoId);

  ${dropsUnusedPhoto('candidateLetsGo', 'DELETE ON candidate', 'photoId')}
  ${dropsUnusedPhoto('referenceLetsGo', 'DELETE ON reference', 'photoId')}
  ${dropsUnusedPhoto('slotLetsGo', 'DELETE ON slot', 'referencePhotoId')}
  ${dropsUnusedPhoto('slotSwaps', 'UPDATE OF referencePhotoId ON slot', 'referencePhotoId')}
`;
