import { toObject } from "../fields/json";
import { detectFormat } from "../library/detectFormat";
import type { CharacterItem } from "../library/items";
import { parseJson } from "../library/parseJson";
import { FormatError } from "../library/problems";
import type { Steps } from "../library/steps";
import { END_CHUNK, joinChunks, scanChunks, verifyChunk, type PngChunk } from "../png/chunks";
import { createPlaceholderPng } from "../png/placeholderPng";
import { createBase64Chunk, getKeyword, readBase64Chunk } from "../png/textChunks";
import { convertToV3, readCharacter, writeCharacter, type CharacterExport } from "./characterJson";

/** In order of precedence. */
const CARD_KEYWORDS = ["ccv3", "chara"];

function* readCardChunk(
  chunks: PngChunk[],
  chunk: PngChunk,
  fileStem: string
): Steps<CharacterItem> {
  verifyChunk(chunks, chunk);
  yield;
  const value = yield* parseJson(readBase64Chunk(chunk));
  if (value === undefined) throw new FormatError({ cause: "invalidJson" });
  const card = toObject(value);
  if (typeof card.name !== "string" && detectFormat(card)?.kind !== "character") {
    throw new FormatError({ cause: "noCharacterData" });
  }
  return { ...(yield* readCharacter(card, fileStem)), hasAvatar: true };
}

export function* readCharacterPng(png: Uint8Array, fileStem: string): Steps<CharacterItem> {
  const chunks = scanChunks(png);
  const [preferred, fallback] = CARD_KEYWORDS.flatMap(
    keyword => chunks.find(chunk => getKeyword(chunk) === keyword) ?? []
  );
  if (!preferred) throw new FormatError({ cause: "noCharacterData" });
  try {
    return yield* readCardChunk(chunks, preferred, fileStem);
  } catch (error) {
    if (!fallback || !(error instanceof FormatError)) throw error;
    const item = yield* readCardChunk(chunks, fallback, fileStem);
    return { ...item, warnings: [{ code: "ccv3Corrupt" }, ...item.warnings] };
  }
}

/**
 * Embeds the card in a copy of `avatarPng`, or in a plain image when it is null. Throws a
 * `FormatError` when `avatarPng` is not a well-formed PNG.
 */
export function* exportCharacterPng(
  content: CharacterExport,
  avatarPng: Uint8Array | null
): Steps<Uint8Array> {
  const card = yield* writeCharacter(content);
  const imageChunks = scanChunks(avatarPng ?? createPlaceholderPng()).filter(
    chunk => chunk.type !== "IEND" && !CARD_KEYWORDS.includes(getKeyword(chunk) ?? "")
  );
  const v2Chunk = createBase64Chunk("chara", JSON.stringify(card));
  yield;
  const v3Chunk = createBase64Chunk("ccv3", JSON.stringify(convertToV3(card)));
  return joinChunks([...imageChunks, v2Chunk, v3Chunk, END_CHUNK]);
}
