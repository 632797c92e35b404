import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { strFromU8 } from "fflate";
import { readCharacter } from "../character/characterJson";
import { readCharacterPng } from "../character/characterPng";
import { startsLikeChat } from "../chat/chatLines";
import { parseChat } from "../chat/chatParser";
import { toObject } from "../fields/json";
import { readLorebookFile } from "../lorebook/lorebookJson";
import { readPersonaBackup } from "../persona/personaBackup";
import { isPng } from "../png/chunks";
import { readPreset } from "../preset/presetJson";
import { readQuickReplySet } from "../quickReply/quickReplyJson";
import { readRegexFile } from "../regex/regexJson";
import { detectFormat } from "./detectFormat";
import type { LibraryItem, ParseResult } from "./items";
import { checkFileSize } from "./limits";
import { getFileStem } from "./names";
import { parseJson } from "./parseJson";
import { FormatError, type ImportError } from "./problems";
import type { Steps } from "./steps";

interface LibraryFile {
  name: string;
  bytes: Uint8Array;
}

const ZIP_SIGNATURE = "PK\u0003\u0004";
const IMAGE_SIGNATURE = /^(RIFF|GIF8|\xff\xd8\xff|.{4}ftyp)/s;
const SIGNATURE_LENGTH = 8;

function rejectOtherBinaryFormats(name: string, signature: string): void {
  if (IMAGE_SIGNATURE.test(signature)) throw new FormatError({ cause: "notPng" });
  if (!signature.startsWith(ZIP_SIGNATURE)) return;
  const extension = name.toLowerCase().split(".").pop();
  const kind = extension === "charx" || extension === "byaf" ? extension : "zipArchive";
  throw new FormatError({ cause: "unsupported", kind });
}

function describeInvalidJson(name: string): ImportError {
  if (/\.ya?ml$/i.test(name)) return { cause: "unsupported", kind: "yamlCard" };
  return { cause: /\.png$/i.test(name) ? "notPng" : "invalidJson" };
}

function* readJsonValue(name: string, value: unknown): Steps<LibraryItem> {
  const format = detectFormat(value);
  const source = toObject(value);
  const fileStem = getFileStem(name);
  switch (format?.kind) {
    case "character":
      return yield* readCharacter(source, fileStem);
    case "lorebook":
      return yield* readLorebookFile(source, fileStem, format.dialect);
    case "persona":
      return readPersonaBackup(source);
    case "preset":
      return readPreset(source, fileStem, format.presetType);
    case "quickReply":
      return readQuickReplySet(source, fileStem);
    case "regex":
      return readRegexFile([value].flat(), fileStem);
    case "chat": {
      const lines = [value].flat().map(line => JSON.stringify(line));
      return parseChat(name, lines.join("\n"));
    }
    case "unsupported":
      throw new FormatError({ cause: "unsupported", kind: format.unsupportedKind });
    case undefined:
      throw new FormatError({ cause: "unknownFormat" });
  }
}

function assertFileSize({ name, bytes }: LibraryFile, isChat?: boolean): void {
  const sizeError = checkFileSize({ name, size: bytes.length }, isChat);
  if (sizeError) throw new FormatError(sizeError);
}

function* readTextFile(file: LibraryFile): Steps<LibraryItem> {
  const { name, bytes } = file;
  rejectOtherBinaryFormats(name, strFromU8(bytes.subarray(0, SIGNATURE_LENGTH), true));
  // The Encoding Standard's "decode": UTF-8, or the encoding that a byte order mark names.
  const text = legacyHookDecode(bytes);
  if (!/\S/.test(text)) throw new FormatError({ cause: "emptyFile" });
  if (startsLikeChat(text)) return parseChat(name, text);
  assertFileSize(file, false);
  const value = yield* parseJson(text);
  if (value === undefined) throw new FormatError(describeInvalidJson(name));
  yield;
  return yield* readJsonValue(name, value);
}

function* readFile(file: LibraryFile): Steps<LibraryItem> {
  assertFileSize(file);
  if (!isPng(file.bytes)) return yield* readTextFile(file);
  assertFileSize(file, false);
  return yield* readCharacterPng(file.bytes, getFileStem(file.name));
}

/** Parses a file of any supported kind. The content decides the kind. `file` is never modified. */
export function* parseLibraryFile(file: LibraryFile): Steps<ParseResult> {
  try {
    return { ok: true, item: yield* readFile(file) };
  } catch (error) {
    if (error instanceof FormatError) return { ok: false, error: error.detail };
    throw error;
  }
}
