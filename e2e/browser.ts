import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type LaunchOptions,
} from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureChromium, findChromium } from '../scripts/chromium';
import { DIST } from '../scripts/project';
import { buildWeb } from '../scripts/web/build';
import { serve, type Served } from '../scripts/web/server';

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

export const contextOptions = {
  viewport: PHONE,
  permissions: ['camera', 'microphone'],
  locale: 'en-US',
  // Otherwise every fresh profile would first copy the whole app for use offline.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

/** Chromium with a fake camera and microphone, and WebGL drawn in software. */
export function launchOptions(args: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      ...args,
    ],
  };
}

/** Installs a browser and builds the app where needed, then serves it on a free loopback port. */
export async function serveApp(): Promise<Served> {
  await Promise.all([buildWeb(), ensureChromium()]);
  return serve(DIST);
}

/** A browser whose contexts are private windows, which keep the app's files in memory. */
export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch(launchOptions(args));
}

interface ProfileOptions extends BrowserContextOptions {
  /** A profile to keep or reopen. Without it, a fresh one is made and removed on exit. */
  folder?: string;
  args?: string[];
}

function freshFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'studio-profile-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** A browser with its profile on disk, as a maker has. Measure speed and memory in one of these. */
export function openProfile(
  baseURL: string,
  { folder = freshFolder(), args, ...options }: ProfileOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(folder, {
    ...launchOptions(args),
    ...contextOptions,
    baseURL,
    ...options,
  });
}
