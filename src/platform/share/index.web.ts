import type { PrepareShare } from './types';

const DOWNLOAD_MS = 60_000;

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export const prepareShare: PrepareShare = async ({ name, mimeType, content }) => {
  const parts: Blob[] = [];
  if ('body' in content) parts.push(content.body as Blob);
  else for await (const chunk of content) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const files = [new File(parts, name, { type: mimeType })] as const;

  return async () => {
    if (!('canShare' in navigator) || !navigator.canShare({ files: [...files] }))
      return download(files[0]);
    await navigator.share({ files: [...files] }).catch((error: DOMException) => {
      // Browsers refuse to share some types, ZIP among them, and only say so when asked to.
      if (error.name !== 'AbortError') download(files[0]);
    });
  };
};
