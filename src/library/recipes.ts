import type { Adjust } from '@/domain/adjust';
import { UserError } from '@/domain/errors';
import { recipeDraftSchema, type Guide, type RecipeDraft, type RecipeView } from '@/domain/recipe';
import { accept, count } from '@/domain/text';
import type { Db, Tables } from './db';
import { newId, now } from './ids';
import type { Library } from './library';
import { found, groupBy } from './queries';
import { fromJson, toJson } from './schema/json';
import { deleteFromCollection, touchCollection } from './touch';

export interface Recipe extends Omit<Tables['recipe'], 'look'> {
  look: Adjust | null;
  views: RecipeView[];
}

async function loadRecipes(db: Db, by: 'id' | 'collectionId', id: string): Promise<Recipe[]> {
  const recipes = db.selectFrom('recipe').where(by, '=', id);
  const viewRows = await db
    .selectFrom('recipeView')
    .selectAll()
    .where('recipeId', 'in', recipes.select('id'))
    .orderBy('position')
    .execute();
  const views = groupBy(viewRows, (view) => view.recipeId);
  const rows = await recipes.selectAll().orderBy('updatedAt', 'desc').execute();
  return rows.map((row) => ({
    ...row,
    look: fromJson<Adjust>(row.look),
    views: (views.get(row.id) ?? []).map((view) => ({
      id: view.id,
      name: view.name,
      ratio: view.ratio,
      referenceId: view.referenceId,
      guide: fromJson<Guide>(view.guide),
    })),
  }));
}

/** Last edited first. */
export function listRecipes(library: Library, collectionId: string): Promise<Recipe[]> {
  return library.read((db) => loadRecipes(db, 'collectionId', collectionId));
}

export async function getRecipe(library: Library, id: string): Promise<Recipe> {
  const [recipe] = await library.read((db) => loadRecipes(db, 'id', id));
  return found(recipe, 'recipe');
}

/** The name and notes of the recipe that a batch was made from. */
export async function recipeNotesOf(
  { db }: Library,
  batchId: string,
): Promise<Pick<Recipe, 'name' | 'lightingNotes'>> {
  const recipe = await db
    .selectFrom('batch')
    .innerJoin('recipe', 'recipe.id', 'recipeId')
    .select(['recipe.name', 'lightingNotes'])
    .where('batch.id', '=', batchId)
    .executeTakeFirst();
  return found(recipe, 'batch');
}

/** Creates the recipe, or replaces what the editor holds of it. Existing products keep their views. */
export async function saveRecipe(
  library: Library,
  { id, collectionId }: Pick<Recipe, 'id' | 'collectionId'>,
  draft: RecipeDraft & { look?: Adjust | null },
): Promise<void> {
  const { views, ...text } = accept(recipeDraftSchema, draft);
  const fields = {
    ...text,
    updatedAt: now(),
    ...(draft.look !== undefined && { look: toJson(draft.look) }),
  };
  await library.write(async (tx) => {
    await tx
      .insertInto('recipe')
      .values({ id, collectionId, createdAt: fields.updatedAt, ...fields })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
      .execute();
    const kept = views.map((view) => view.id);
    await tx
      .deleteFrom('recipeView')
      .where('recipeId', '=', id)
      .where('id', 'not in', kept)
      .execute();
    for (const [position, view] of views.entries()) {
      // The reference may have been deleted while the editor was open.
      const referenceId = tx
        .selectFrom('reference')
        .select('id')
        .where('id', '=', view.referenceId);
      const row = { ...view, recipeId: id, position, referenceId, guide: toJson(view.guide) };
      await tx
        .insertInto('recipeView')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    }
    await touchCollection(tx, collectionId);
  });
}

export async function createRecipe(
  library: Library,
  collectionId: string,
  draft: RecipeDraft & { look?: Adjust | null },
): Promise<string> {
  const id = newId();
  await saveRecipe(library, { id, collectionId }, draft);
  return id;
}

/** Copies the views, notes and look. Recordings stay with the original. */
export async function duplicateRecipe(library: Library, id: string): Promise<string> {
  const recipe = await getRecipe(library, id);
  return createRecipe(library, recipe.collectionId, {
    ...recipe,
    name: `${[...recipe.name].slice(0, 75).join('')} copy`,
    views: recipe.views.map((view) => ({ ...view, id: newId() })),
  });
}

/** Keeps adjustments with the recipe, for its next batches to start from. */
export async function saveLook(library: Library, id: string, look: Adjust | null): Promise<void> {
  const change = { look: toJson(look), updatedAt: now() };
  await library.write((tx) => tx.updateTable('recipe').set(change).where('id', '=', id).execute());
}

export async function deleteRecipe(library: Library, id: string): Promise<void> {
  await library.write(async (tx) => {
    const { users } = await tx
      .selectFrom('batch')
      .innerJoin('product', 'product.batchId', 'batch.id')
      .select(({ fn }) => fn.countAll<number>().as('users'))
      .where('recipeId', '=', id)
      .executeTakeFirstOrThrow();
    if (users > 0) {
      throw new UserError(`This recipe is used by ${count(users, 'product')}, so it has to stay.`);
    }
    await deleteFromCollection(tx, 'recipe', id);
  });
}
