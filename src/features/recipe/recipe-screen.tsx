import { produce } from 'immer';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { MAX_VIEWS, recipeDraftSchema, type RecipeDraft, type RecipeView } from '@/domain/recipe';
import { lightingNotesSchema, nameSchema, problemWith } from '@/domain/text';
import { newId } from '@/library/ids';
import { getRecipe, saveRecipe, type Recipe } from '@/library/recipes';
import { Loaded } from '@/parts/loaded';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLeaveGuard } from '@/parts/use-leave-guard';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Section } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { ViewCard } from './view-card';

function newView(name = ''): RecipeView {
  return { id: newId(), name, ratio: '1:1', referenceId: null, guide: { type: 'none' } };
}

export function NewRecipeScreen(): ReactNode {
  const collectionId = useRouteId();
  const [blank] = useState(() => ({
    id: newId(),
    name: '',
    lightingNotes: '',
    views: [newView('Front')],
  }));
  return <RecipeEditor recipe={{ ...blank, collectionId }} isNew />;
}

export function RecipeScreen(): ReactNode {
  const query = useLibraryQuery(getRecipe, useRouteId());
  return (
    <Loaded query={query}>{(recipe) => <RecipeEditor recipe={recipe} isNew={false} />}</Loaded>
  );
}

interface Props {
  recipe: RecipeDraft & Pick<Recipe, 'id' | 'collectionId'>;
  isNew: boolean;
}

function RecipeEditor({ recipe, isNew }: Props): ReactNode {
  const [initial] = useState<RecipeDraft>({
    name: recipe.name,
    lightingNotes: recipe.lightingNotes,
    views: recipe.views,
  });
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const change = (edit: (draft: RecipeDraft) => unknown): void =>
    setDraft((current) => produce(current, (next) => void edit(next)));
  const problem = problemWith(recipeDraftSchema, draft);
  const markSaved = useLeaveGuard(draft !== initial);
  const back = routes.collection(recipe.collectionId, 'recipes');
  const save = useAction(async (library) => {
    setTried(true);
    if (problem) return;
    await saveRecipe(library, recipe, draft);
    markSaved();
    goBack(back);
  });

  return (
    <Screen
      title={isNew ? 'New recipe' : 'Edit recipe'}
      back={back}
      footer={
        <>
          {tried && problem && <Notice tone="danger" text={problem} />}
          <Button
            kind="primary"
            label="Save recipe"
            busy={save.busy}
            onPress={save.run}
            style={{ width: '100%' }}
          />
        </>
      }
    >
      <TextField
        label="Recipe name"
        value={draft.name}
        error={tried ? problemWith(nameSchema, draft.name) : null}
        onChangeText={(name) => change((next) => (next.name = name))}
      />
      <Section
        title="Views"
        hint={
          isNew ? 'The shots that you take of every product.' : 'Changes apply to new batches only.'
        }
      >
        {draft.views.map((view, index) => (
          <ViewCard
            key={view.id}
            collectionId={recipe.collectionId}
            view={view}
            index={index}
            total={draft.views.length}
            showErrors={tried}
            onChange={(fields) => change(({ views }) => Object.assign(views[index] ?? {}, fields))}
            onMove={(by) =>
              change(({ views }) => views.splice(index + by, 0, ...views.splice(index, 1)))
            }
            onRemove={() => change(({ views }) => views.splice(index, 1))}
          />
        ))}
        <Button
          icon={Plus}
          label="Add view"
          disabled={draft.views.length >= MAX_VIEWS}
          onPress={() => change(({ views }) => views.push(newView()))}
        />
      </Section>
      <TextField
        multiline
        label="Lighting notes"
        hint="Shown while you shoot."
        value={draft.lightingNotes}
        error={problemWith(lightingNotesSchema, draft.lightingNotes)}
        onChangeText={(notes) => change((next) => (next.lightingNotes = notes))}
      />
    </Screen>
  );
}
