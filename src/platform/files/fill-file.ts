import { File, FileMode } from 'expo-file-system';
import type { FileContent } from './types';

export async function fillFile(file: File, content: FileContent): Promise<void> {
  if ('body' in content) return new File(content.body as string).copy(file);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    const chunks = content instanceof Uint8Array ? [content] : content;
    for await (const chunk of chunks) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}
