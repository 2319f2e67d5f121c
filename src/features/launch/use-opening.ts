import { useEffect, useState } from 'react';
import { renderer } from '@/imaging/renderer';
import type { Library } from '@/library/library';
import { openLibrary } from '@/library/open';
import { database } from '@/platform/database';
import { files } from '@/platform/files';
import { becomeSoleInstance } from '@/platform/sole-instance';

export type Opening =
  | { state: 'opening' | 'elsewhere' }
  | { state: 'failed'; error: unknown }
  | { state: 'open'; library: Library };

export function useOpening(): Opening {
  const [opening, setOpening] = useState<Opening>({ state: 'opening' });
  useEffect(() => {
    const opened = becomeSoleInstance(() => setOpening({ state: 'elsewhere' })).then(() =>
      openLibrary({ database, files, renderer }),
    );
    opened.then(
      (library) => setOpening({ state: 'open', library }),
      (error: unknown) => setOpening({ state: 'failed', error }),
    );
    return () => void opened.then((library) => library.close()).catch(() => undefined);
  }, []);
  return opening;
}
