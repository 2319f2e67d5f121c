import { strToU8 } from 'fflate';

/** Two parts, a number and an extension stay well under the 255 bytes that file systems allow. */
const MAX_PART_BYTES = 100;
const FORBIDDEN = /[<>:"/\\|?*\p{Cc}\p{Cs}\u200E\u200F\u202A-\u202E\u2066-\u2069]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;

/** A maker's text as part of a file name that Windows, iOS and Android all take. */
export function namePart(text: string): string {
  const letters = [...text.normalize('NFC').replace(FORBIDDEN, '_')];
  while (strToU8(letters.join('')).length > MAX_PART_BYTES) letters.pop();
  const trimmed = letters.join('').replace(/^[\s.]+|[\s.]+$/g, '');
  return trimmed.replace(WINDOWS_DEVICE, '$1_') || '_';
}

/** Name parts that differ even where letter case is ignored. */
export function distinctParts(texts: readonly string[]): string[] {
  const taken = new Set<string>();
  const keyOf = (name: string): string => name.toLowerCase().toUpperCase();
  return texts.map((text) => {
    const part = namePart(text);
    let name = part;
    for (let copy = 2; taken.has(keyOf(name)); copy++) name = `${part} (${copy})`;
    taken.add(keyOf(name));
    return name;
  });
}

export function imageName(product: string, position: number, view: string): string {
  return `${product}-${String(position + 1).padStart(2, '0')}-${namePart(view)}.jpg`;
}
