export function jpegPart(bytes: Uint8Array, name: string): Blob {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: 'image/jpeg' });
}
