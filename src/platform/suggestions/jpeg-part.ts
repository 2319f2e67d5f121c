/**
 * React Native cannot make a `Blob` from bytes. Expo's `fetch` takes any form part that has
 * `bytes()`, so the copy never has to touch the disk.
 */
export function jpegPart(bytes: Uint8Array, name: string): Blob {
  return { name, type: 'image/jpeg', bytes: async () => bytes } as File;
}
