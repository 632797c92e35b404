/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** The unsigned 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** The same `seed` gives the same sequence. */
export function createSeededRandom(seed: string): RandomSource {
  let callCount = 0;
  return () => hashText(`${hashText(`${callCount++}:${seed}`)}`) / 2 ** 32;
}
