import type { Character, Draft, Lorebook, RegexScript } from "../entities";
import { text } from "../fields/codecs";
import { getRemainder, readFields, writeFields } from "../fields/fieldTable";
import { formatJsonFile, getPath, setPath, toObject, type JsonObject } from "../fields/json";
import type { CharacterItem } from "../library/items";
import { getExportName, normalizeName } from "../library/names";
import type { ImportWarning } from "../library/problems";
import type { Steps } from "../library/steps";
import { readEmbeddedLorebook, writeEmbeddedLorebook } from "../lorebook/lorebookJson";
import { embedScripts, extractScripts } from "../regex/regexJson";
import { CHARACTER_TABLE, fromCharacterValues, toCharacterValues } from "./characterFields";

export interface CharacterExport {
  character: Draft<Character>;
  /** A card holds one book, so the entries of all linked lorebooks are merged into the first. */
  lorebooks: Draft<Lorebook>[];
  /** The scripts that are scoped to the character. */
  scripts: Draft<RegexScript>[];
}

const BOOK_PATH = ["data", "character_book"];
const ROOT_BOOK_PATH = ["character_book"];
const WORLD_PATH = ["data", "extensions", "world"];
const SCRIPTS_PATH = ["data", "extensions", "regex_scripts"];
const V2_HEADER = { spec: "chara_card_v2", spec_version: "2.0" };
const V3_HEADER = { spec: "chara_card_v3", spec_version: "3.0" };

function getSpecVersion({ spec, data }: JsonObject): Character["specVersion"] {
  if (spec === V3_HEADER.spec) return "v3";
  return spec === undefined && data === undefined ? "v1" : "v2";
}

export function* readCharacter(source: JsonObject, fileStem: string): Steps<CharacterItem> {
  const warnings: ImportWarning[] = [];
  const { values, remainder } = readFields(CHARACTER_TABLE, source);
  const character = normalizeName<Draft<Character>>(
    {
      ...fromCharacterValues(values),
      specVersion: getSpecVersion(source),
      source: "import",
      extensions: { remainder }
    },
    fileStem,
    warnings
  );
  if (values.name.trim() === "") warnings.push({ code: "nameMissing", name: character.name });

  const bookPath = getPath(source, BOOK_PATH) ? BOOK_PATH : ROOT_BOOK_PATH;
  const book = getPath(source, bookPath);
  const lorebook = yield* readEmbeddedLorebook(book, `${character.name}'s Lorebook`, warnings);
  if (lorebook) setPath(remainder, bookPath, undefined);
  const scripts = extractScripts(remainder, SCRIPTS_PATH, character.name, warnings);
  const lorebookName = text.decode(getPath(source, WORLD_PATH)) || null;
  return {
    kind: "character",
    character,
    lorebook,
    lorebookName,
    scripts,
    hasAvatar: false,
    warnings
  };
}

export function convertToV3(card: JsonObject): JsonObject {
  const data = toObject(card.data);
  const { group_only_greetings = [] } = data;
  return { ...card, ...V3_HEADER, data: { ...data, group_only_greetings } };
}

export function* writeCharacter(content: CharacterExport): Steps<JsonObject> {
  const { character, lorebooks, scripts } = content;
  const values = toCharacterValues({ ...character, name: getExportName(character) });
  const card: JsonObject = {
    ...(character.specVersion === "v3" ? V3_HEADER : V2_HEADER),
    ...writeFields(CHARACTER_TABLE, values, getRemainder(character))
  };
  if (toObject(card.data).extensions === undefined) setPath(card, ["data", "extensions"], {});
  if (lorebooks.length > 0) setPath(card, BOOK_PATH, yield* writeEmbeddedLorebook(lorebooks));
  embedScripts(card, SCRIPTS_PATH, scripts);
  if (character.specVersion !== "v3") return card;
  return { ...convertToV3(card), spec_version: card.spec_version };
}

export function* exportCharacterJson(content: CharacterExport): Steps<string> {
  return formatJsonFile(yield* writeCharacter(content));
}
