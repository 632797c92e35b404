import { toObject } from "../fields/json";
import { detectFormat } from "../library/detectFormat";
import type { CharacterItem } from "../library/items";
import { parseJson } from "../library/parseJson";
import { FormatError } from "../library/problems";
import { END_CHUNK, joinChunks, scanChunks, verifyChunk, type PngChunk } from "../png/chunks";
import { createPlaceholderPng } from "../png/placeholderPng";
import { createBase64Chunk, getKeyword, readBase64Chunk } from "../png/textChunks";
import { convertToV3, readCharacter, writeCharacter, type CharacterExport } from "./characterJson";

/** In order of precedence. */
const CARD_KEYWORDS = ["ccv3", "chara"];

function readCardChunk(chunks: PngChunk[], chunk: PngChunk, fileStem: string): CharacterItem {
  verifyChunk(chunks, chunk);
  const value = parseJson(readBase64Chunk(chunk));
  if (value === undefined) throw new FormatError({ cause: "invalidJson" });
  const card = toObject(value);
  if (typeof card.name !== "string" && detectFormat(card)?.kind !== "character") {
    throw new FormatError({ cause: "noCharacterData" });
  }
  return { ...readCharacter(card, fileStem), hasAvatar: true };
}

export function readCharacterPng(png: Uint8Array, fileStem: string): CharacterItem {
  const chunks = scanChunks(png);
  const [preferred, fallback] = CARD_KEYWORDS.flatMap(
    keyword => chunks.find(chunk => getKeyword(chunk) === keyword) ?? []
  );
  if (!preferred) throw new FormatError({ cause: "noCharacterData" });
  try {
    return readCardChunk(chunks, preferred, fileStem);
  } catch (error) {
    if (!fallback || !(error instanceof FormatError)) throw error;
    const item = readCardChunk(chunks, fallback, fileStem);
    return { ...item, warnings: [{ code: "ccv3Corrupt" }, ...item.warnings] };
  }
}

/**
 * Embeds the card in a copy of `avatarPng`, or in a plain image when it is null. Throws a
 * `FormatError` when `avatarPng` is not a well-formed PNG.
 */
export function exportCharacterPng(
  content: CharacterExport,
  avatarPng: Uint8Array | null
): Uint8Array {
  const card = writeCharacter(content);
  const imageChunks = scanChunks(avatarPng ?? createPlaceholderPng()).filter(
    chunk => chunk.type !== "IEND" && !CARD_KEYWORDS.includes(getKeyword(chunk) ?? "")
  );
  return joinChunks([
    ...imageChunks,
    createBase64Chunk("chara", JSON.stringify(card)),
    createBase64Chunk("ccv3", JSON.stringify(convertToV3(card))),
    END_CHUNK
  ]);
}
