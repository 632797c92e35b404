import { zlibSync } from "fflate";
import { createChunk, END_CHUNK, joinChunks } from "./chunks";

const WIDTH = 400;
const HEIGHT = 600;
const BIT_DEPTH = 1;
const INDEXED_COLOR_TYPE = 3;
const FILL_COLOR = Uint8Array.of(0x2f, 0x5d, 0x4a);

/** A single-color image with the proportions of a card, for a character without an avatar. */
export function createPlaceholderPng(): Uint8Array {
  const header = new Uint8Array(13);
  const view = new DataView(header.buffer);
  view.setUint32(0, WIDTH);
  view.setUint32(4, HEIGHT);
  header.set([BIT_DEPTH, INDEXED_COLOR_TYPE], 8);
  // Each row is a filter byte and one bit per pixel; all zeros select the only palette entry.
  const rows = new Uint8Array((1 + WIDTH / 8) * HEIGHT);
  return joinChunks([
    createChunk("IHDR", header),
    createChunk("PLTE", FILL_COLOR),
    createChunk("IDAT", zlibSync(rows)),
    END_CHUNK
  ]);
}
