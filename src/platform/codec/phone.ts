import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { incomingFile } from '../files';
import type { IncomingFile, LocalFile } from '../files/types';

const MAX_EDGE = 8064;

/** An upright JPEG of a photo that Skia cannot decode, made by the system. It keeps its profile. */
export async function systemCopy(file: LocalFile): Promise<IncomingFile> {
  const context = ImageManipulator.manipulate(file.body as string, {
    maxWidth: MAX_EDGE,
    maxHeight: MAX_EDGE,
  });
  try {
    const image = await context.renderAsync();
    const saved = image.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
    return incomingFile((await saved.finally(() => image.release())).uri, file.name);
  } finally {
    context.release();
  }
}
