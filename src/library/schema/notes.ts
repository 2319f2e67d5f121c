import { ownsFiles } from './core';
import type { Json } from './json';

export interface NoteTables {
  /** Belongs to a recipe or to a product, never both. */
  audioNote: {
    id: string;
    collectionId: string;
    recipeId: string | null;
    productId: string | null;
    path: string;
    bytes: number;
    durationSec: number;
    createdAt: number;
  };
  suggestion: {
    id: string;
    candidateId: string;
    requestedAt: number;
    status: 'pending' | 'done' | 'failed';
    items: Json;
    model: string | null;
    errorMessage: string | null;
  };
}

export const NOTES_SQL = `
  CREATE TABLE audioNote (
    id TEXT PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    recipeId TEXT REFERENCES recipe ON DELETE CASCADE,
    productId TEXT REFERENCES product ON DELETE CASCADE,
    path TEXT NOT NULL, bytes INTEGER NOT NULL, durationSec INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    CHECK ((recipeId IS NULL) <> (productId IS NULL))
  ) STRICT;
  CREATE INDEX audioByCollection ON audioNote (collectionId, bytes);
  CREATE INDEX audioByRecipe ON audioNote (recipeId);
  CREATE INDEX audioByProduct ON audioNote (productId);
  ${ownsFiles('audioNote', 'path')}

  CREATE TABLE suggestion (
    id TEXT PRIMARY KEY,
    candidateId TEXT NOT NULL REFERENCES candidate ON DELETE CASCADE,
    requestedAt INTEGER NOT NULL, status TEXT NOT NULL, items TEXT NOT NULL,
    model TEXT, errorMessage TEXT
  ) STRICT;
  CREATE INDEX suggestionByCandidate ON suggestion (candidateId, requestedAt);
  CREATE UNIQUE INDEX onePendingSuggestion ON suggestion (candidateId) WHERE status = 'pending';
`;
