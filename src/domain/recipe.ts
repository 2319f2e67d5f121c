import * as v from 'valibot';
import { rectSchema } from './geometry';
import { VIEW_RATIOS } from './ratio';
import { lightingNotesSchema, nameSchema, viewNameSchema } from './text';

export const MAX_VIEWS = 30;

export const guideSchema = v.variant('type', [
  v.object({ type: v.picklist(['none', 'center', 'thirds']) }),
  /** The rectangle is in fractions of the reference, as cropped to the view's ratio. */
  v.object({ type: v.literal('rect'), rect: rectSchema }),
]);
export type Guide = v.InferOutput<typeof guideSchema>;

const viewSchema = v.object({
  id: v.string(),
  name: viewNameSchema,
  ratio: v.picklist(VIEW_RATIOS),
  referenceId: v.nullable(v.string()),
  guide: guideSchema,
});
export type RecipeView = v.InferOutput<typeof viewSchema>;

export const viewsSchema = v.pipe(
  v.array(viewSchema),
  v.minLength(1, 'Add at least one view.'),
  v.maxLength(MAX_VIEWS, `A recipe holds at most ${MAX_VIEWS} views.`),
  v.check(
    (views) => new Set(views.map((view) => view.name.toLowerCase())).size === views.length,
    'Two views have the same name. Give each its own.',
  ),
);

export const recipeDraftSchema = v.object({
  name: nameSchema,
  lightingNotes: lightingNotesSchema,
  views: viewsSchema,
});
export type RecipeDraft = v.InferOutput<typeof recipeDraftSchema>;

const STARTER_VIEWS = [
  ['Front', '1:1', 'center'],
  ['Side', '1:1', 'center'],
  ['Back', '1:1', 'center'],
  ['Detail', '1:1', 'thirds'],
  ['Scale', '4:5', 'thirds'],
  ['Worn', '4:5', 'thirds'],
] as const;

export function starterRecipe(newId: () => string): RecipeDraft {
  return {
    name: 'Earrings',
    lightingNotes: [
      'Daylight from one side, room lamps off.',
      'A white card on the other side softens the shadows.',
      'Wipe the lens and the metal. Step back and use 2× zoom.',
    ].join('\n'),
    views: STARTER_VIEWS.map(([name, ratio, type]) => ({
      id: newId(),
      name,
      ratio,
      referenceId: null,
      guide: { type },
    })),
  };
}
