declare module "crc-32" {
  const crc32: { buf(bytes: Uint8Array): number; str(text: string): number };
  export default crc32;
}

declare module "png-chunks-extract" {
  export default function extractChunks(bytes: Uint8Array): { name: string; data: Uint8Array }[];
}

declare module "png-chunk-text" {
  export function decode(data: Uint8Array): { keyword: string; text: string };
}
