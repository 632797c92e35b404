import { deflateSync } from "node:zlib";
import encodeChunks from "png-chunks-encode";
import extractChunks from "png-chunks-extract";
import {
  completeSteps,
  createCharacterDraft,
  exportCharacterPng,
  FormatError,
  parseLibraryFile
} from "..";
import { createPlaceholderPng } from "../png/placeholderPng";

const IMAGE_CHUNKS = extractChunks(createPlaceholderPng());
const CONTENT = {
  character: createCharacterDraft({ name: "渡し守 🌿" }),
  lorebooks: [],
  scripts: []
};

const encodeCard = name =>
  Buffer.from(JSON.stringify({ name, description: "" })).toString("base64");
const createChunk = (name, ...parts) => ({
  name,
  data: Buffer.concat(parts.map(p => Buffer.from(p)))
});
const createPng = (...chunks) =>
  encodeChunks([...IMAGE_CHUNKS.slice(0, -1), ...chunks, IMAGE_CHUNKS.at(-1)]);
const parsePng = bytes => completeSteps(parseLibraryFile({ name: "card.png", bytes }));

test("writes the bytes that png-chunks-encode writes", () => {
  const png = completeSteps(exportCharacterPng(CONTENT, null));
  expect(Buffer.from(encodeChunks(extractChunks(png))).equals(png)).toBe(true);
});

test("replaces stale card chunks and keeps other text chunks", () => {
  const avatar = createPng(
    createChunk("tEXt", "Comment\0drawn in ink"),
    createChunk("zTXt", "CCV3\0\0", deflateSync(encodeCard("Stale")))
  );
  const png = completeSteps(exportCharacterPng(CONTENT, avatar));
  const keywords = extractChunks(png)
    .filter(({ name }) => name.endsWith("Xt"))
    .map(({ data }) => Buffer.from(data).toString().split("\0")[0]);
  expect(keywords).toEqual(["Comment", "chara", "ccv3"]);
  expect(parsePng(png).item.character.name).toBe("渡し守 🌿");
});

test("refuses an avatar that is not a PNG", () => {
  expect(() => completeSteps(exportCharacterPng(CONTENT, Uint8Array.of(0xff, 0xd8, 0xff)))).toThrow(
    FormatError
  );
});

test.each([
  ["a capitalized keyword", createChunk("tEXt", "Chara\0", encodeCard("Odile"))],
  ["unpadded base64", createChunk("tEXt", "chara\0", encodeCard("Odile").replace(/=/g, ""), "\n")],
  ["plain iTXt", createChunk("iTXt", "chara\0\0\0en\0\0", encodeCard("Odile"))],
  ["compressed iTXt", createChunk("iTXt", "chara\0\x01\0\0\0", deflateSync(encodeCard("Odile")))]
])("reads %s", (_, chunk) => {
  expect(parsePng(createPng(chunk)).item.character.name).toBe("Odile");
});

test("falls back to chara when ccv3 is corrupt", () => {
  const png = createPng(
    createChunk("tEXt", "chara\0", encodeCard("Odile")),
    createChunk("tEXt", "ccv3\0not base64!")
  );
  expect(parsePng(png).item).toMatchObject({
    character: { name: "Odile" },
    warnings: [{ code: "ccv3Corrupt" }]
  });
});

test("rejects a chunk length past the end of the file", () => {
  const png = createPng();
  new DataView(png.buffer).setUint32(8, 0xffffffff);
  expect(parsePng(png).error).toEqual({ cause: "corruptPng" });
});

test("stops inflating a chunk at the size limit", () => {
  const chunk = createChunk("zTXt", "chara\0\0", deflateSync(Buffer.alloc(51 * 2 ** 20, "A")));
  expect(parsePng(createPng(chunk)).error.cause).toBe("tooLarge");
});

test("reads a card whose text has a byte that is not UTF-8", () => {
  const payload = Buffer.from('{"name":"Odile","description":"café"}', "latin1").toString("base64");
  const { item } = parsePng(createPng(createChunk("tEXt", "chara\0", payload)));
  expect(item.character).toMatchObject({ name: "Odile", description: "caf\ufffd" });
});
