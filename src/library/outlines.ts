import { planPicture } from '@/domain/render-plan';
import { edgePng } from '@/imaging/edges';
import type { LocalFile } from '@/platform/files/types';
import type { Library } from './library';
import { fingerprint, openOriginal, PICTURE_EDGES, versionOf, type Picture } from './pictures';

/** The cached outlines of an unedited picture, for the camera's edge overlay. */
export function outlineFile(
  library: Library,
  { photo, edit, crop }: Picture,
): Promise<LocalFile | null> {
  const path = `${photo.cachePath}/${versionOf(edit)}-${fingerprint(crop)}-outline.png`;
  return library.hold([photo.path, photo.cachePath], async () => {
    const cached = await library.files.open(path);
    if (cached) return cached;
    const { size } = planPicture(photo, edit, crop, PICTURE_EDGES.thumbnail);
    const [pixels] = await library.renderer.sample(await openOriginal(library, photo), [
      { region: crop, size },
    ]);
    if (pixels) await library.files.write(path, edgePng(pixels));
    return library.files.open(path);
  });
}
