import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { ownCrop } from '@/domain/crop';
import { NO_EDIT, type Edit } from '@/domain/edit';
import { stopIfCancelled, UserError } from '@/domain/errors';
import type { Rect } from '@/domain/geometry';
import type { ViewRatio } from '@/domain/ratio';
import { planPicture } from '@/domain/render-plan';
import type { RenderOptions } from '@/imaging/types';
import type { LocalFile } from '@/platform/files/types';
import type { Library } from './library';
import type { Candidate, Photo, Slot } from './model';

export const PICTURE_EDGES = { thumbnail: 480, preview: 1600, closeUp: 4096 } as const;
export type PictureSize = keyof typeof PICTURE_EDGES;

/** A photo as a screen shows it. */
export interface Picture {
  photo: Photo;
  edit: Edit;
  crop: Rect;
}

export function pictureOf(photo: Photo, viewRatio: ViewRatio, edit: Edit = NO_EDIT): Picture {
  return { photo, edit, crop: ownCrop({ source: photo, edit, viewRatio }) };
}

export function candidatePicture(slot: Pick<Slot, 'ratio'>, candidate: Candidate): Picture {
  return pictureOf(candidate.photo, slot.ratio, candidate.edit);
}

export class MissingPhotoError extends UserError {
  constructor(photo: Photo) {
    super(`The photo “${photo.name}” is missing from this device.`);
  }
}

export async function openOriginal(library: Library, photo: Photo): Promise<LocalFile> {
  const file = await library.files.open(photo.path);
  if (!file) throw new MissingPhotoError(photo);
  return file;
}

/** A short name for a JSON value. */
export function fingerprint(value: unknown): string {
  return bytesToHex(sha256(strToU8(JSON.stringify(value)))).slice(0, 20);
}

/** Starts the name of every cached picture with this turn and look. */
export function versionOf({ turn, look }: Edit): string {
  return fingerprint([turn, look]);
}

const UNEDITED = versionOf(NO_EDIT);

/** One change to the cache at a time, so that none removes or replaces a file that another is writing. */
const inTurn = pLimit(1);

async function dropOtherVersions({ files }: Library, photo: Photo, version: string): Promise<void> {
  for (const { path } of await files.list(photo.cachePath)) {
    if (!path.includes(version) && !path.includes(UNEDITED)) await files.remove(path);
  }
}

/** The cached JPEG of a picture, rendered on first use. */
export async function pictureFile(
  library: Library,
  picture: Picture,
  size: PictureSize,
  options?: RenderOptions,
): Promise<LocalFile> {
  const { photo, edit, crop } = picture;
  const { files, renderer } = library;
  const version = versionOf(edit);
  const path = `${photo.cachePath}/${version}-${fingerprint(crop)}-${size}.jpg`;
  const cached = await files.open(path);
  if (cached) return cached;

  return library.hold([photo.path, photo.cachePath], async () => {
    const plan = { ...planPicture(photo, edit, crop, PICTURE_EDGES[size]), quality: 88 };
    const [jpeg] = await renderer.render(await openOriginal(library, photo), [plan], options);
    return inTurn(async () => {
      // An edit that has been overtaken must not push out the current one's pictures.
      stopIfCancelled(options?.signal);
      if (version !== UNEDITED) await dropOtherVersions(library, photo, version);
      if (jpeg && !(await files.open(path))) await files.write(path, jpeg.bytes);
      const file = await files.open(path);
      if (!file) throw new MissingPhotoError(photo);
      return file;
    });
  });
}
