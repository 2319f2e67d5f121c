import { renderRouter, screen } from 'expo-router/testing-library';
import { renderer } from '@/imaging/renderer';
import type { Library } from '@/library/library';
import { openLibrary } from '@/library/open';
import { database } from '@/platform/database';
import { files } from '@/platform/files';

/** The library that the phone app will open, through the phone's adapters. Seed it, then close it. */
export function phoneLibrary(): Promise<Library> {
  return openLibrary({ database, files, renderer });
}

/** Mounts the whole phone app at an address, and waits for a text on that screen. */
export async function mountApp(url: string, text: string | RegExp): Promise<void> {
  await renderRouter('./src/app', { initialUrl: url });
  jest.useRealTimers();
  await screen.findAllByText(text, {}, { timeout: 60_000 });
}
