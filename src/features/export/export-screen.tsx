import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MAX_EDGES } from '@/domain/sizing';
import { isExportable, viewsLeft } from '@/domain/status';
import { count } from '@/domain/text';
import { lastExportOptions, type ExportOptions } from '@/library/export/options';
import { JPEG_QUALITY, planExport } from '@/library/export/plan';
import { runExport } from '@/library/export/run';
import type { Library } from '@/library/library';
import type { Product } from '@/library/model';
import { getBatch, getProduct } from '@/library/queries';
import { Loaded } from '@/parts/loaded';
import { Tile } from '@/parts/product-summary';
import { withProgress } from '@/parts/progress-sheet';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Group, ListRow, Section, ToggleRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

const EDGES = MAX_EDGES.map((value) => ({ value, label: `${value} px` }));
const SHOWN = 6;

interface Job {
  name: string;
  products: Product[];
  /** Left out of a batch's export. */
  waiting: Product[];
  remembered: ExportOptions;
}

async function productJob(library: Library, id: string): Promise<Job> {
  const product = await getProduct(library, id);
  return {
    name: product.name,
    products: [product],
    waiting: [],
    remembered: await lastExportOptions.get(library),
  };
}

async function batchJob(library: Library, id: string): Promise<Job> {
  const { name, products } = await getBatch(library, id);
  return {
    name,
    products: products.filter(({ status }) => isExportable(status)),
    waiting: products.filter(({ status }) => !isExportable(status)),
    remembered: await lastExportOptions.get(library),
  };
}

export function ExportProductScreen(): ReactNode {
  return (
    <Loaded query={useLibraryQuery(productJob, useRouteId())}>
      {(job) => <Options {...job} />}
    </Loaded>
  );
}

export function ExportBatchScreen(): ReactNode {
  return (
    <Loaded query={useLibraryQuery(batchJob, useRouteId())}>{(job) => <Options {...job} />}</Loaded>
  );
}

function Options({ name, products, waiting, remembered }: Job): ReactNode {
  const [options, setOptions] = useState(remembered);
  const images = planExport(products, options.maxEdge).flatMap((planned) => planned.images);
  const limited = images.filter((image) => image.limitedBySource).length;
  const unfinished = products.find(({ status }) => !isExportable(status));
  const start = useAction(async (library) => {
    await lastExportOptions.set(library, options);
    const runId = await withProgress('Exporting', (job) =>
      runExport(library, products, options, job),
    );
    router.replace(routes.drop(runId));
  });
  return (
    <Screen
      title="Export"
      subtitle={name}
      footer={
        <Button
          grow
          kind="primary"
          label={`Export ${count(images.length, 'photo')}`}
          disabled={images.length === 0}
          busy={start.busy}
          onPress={start.run}
        />
      }
    >
      <Row gap="sm" wrap>
        {images.slice(0, SHOWN).map(({ slotId, picture }) => (
          <Tile key={slotId} picture={picture} fit="contain" style={{ width: '31%' }} />
        ))}
      </Row>
      {unfinished && (
        <Notice
          tone="warn"
          text={`${viewsLeft(unfinished.progress)}. Only views with a selected photo are exported.`}
        />
      )}
      <Column gap="xs">
        <Choice
          label="Longest edge"
          options={EDGES}
          value={options.maxEdge}
          onChange={(maxEdge) => setOptions({ ...options, maxEdge })}
        />
        <Text
          variant="small"
          colour="muted"
        >{`JPEG at quality ${JPEG_QUALITY}, in sRGB, with no location data.`}</Text>
        {limited > 0 && (
          <Notice text={`${count(limited, 'photo')} will be smaller: photos are never enlarged.`} />
        )}
      </Column>
      <Group>
        <ToggleRow
          title="Contact sheet"
          detail="Every view on one labelled page"
          on={options.sheet}
          onChange={(sheet) => setOptions({ ...options, sheet })}
        />
        <ToggleRow
          title="Setup notes"
          detail="Lighting, sizes and skipped views"
          on={options.notes}
          onChange={(notes) => setOptions({ ...options, notes })}
        />
      </Group>
      {waiting.length > 0 && (
        <Section title="Not ready, so left out">
          <Group>
            {waiting.map(({ id, name: title, progress }) => (
              <ListRow
                key={id}
                title={title}
                detail={
                  progress.done === progress.total ? 'Every view is skipped' : viewsLeft(progress)
                }
                onPress={() => router.push(routes.product(id))}
              />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}
