import { z } from "zod";
import {
  createRegexScriptDraft,
  type Draft,
  type RegexPlacement,
  type RegexScript
} from "../entities";
import {
  boolean,
  createCodec,
  createEnumCodec,
  enumerate,
  integer,
  numberSchema,
  text,
  textList,
  type Codec
} from "../fields/codecs";
import {
  createFieldTable,
  decodeFields,
  getRemainder,
  optional,
  readFields,
  required,
  writeFields
} from "../fields/fieldTable";
import {
  formatJsonFile,
  getPath,
  isEqual,
  isObject,
  omitKeys,
  setPath,
  type JsonObject
} from "../fields/json";
import type { RegexItem } from "../library/items";
import { getExportName, normalizeName } from "../library/names";
import { selectObjects, type ImportWarning } from "../library/problems";
import { isValidFindRegex } from "./findRegex";

type Script = Draft<RegexScript>;

const PLACEMENT_CODES: Record<RegexPlacement, number> = {
  input: 1,
  output: 2,
  command: 3,
  lore: 5,
  reasoning: 6
};
const PLACEMENTS = Object.keys(PLACEMENT_CODES) as RegexPlacement[];
/** Implies `displayOnly` and `promptOnly`; alone, it means every placement. */
const LEGACY_DISPLAY_CODE = 0;
const LEGACY_COMMAND_CODE = 4;

const placementCodes = createCodec(
  z.preprocess(
    raw => (typeof raw === "string" ? raw.split(",") : [raw].flat()),
    z.array(numberSchema.nullable().catch(null))
  )
);

const placement: Codec<RegexPlacement[]> = {
  decode(raw) {
    const codes = placementCodes.decode(raw) ?? [];
    if (isEqual(codes, [LEGACY_DISPLAY_CODE])) return [...PLACEMENTS];
    if (isEqual(codes, [LEGACY_COMMAND_CODE])) return ["command"];
    return [...new Set(codes)].flatMap(code =>
      PLACEMENTS.filter(name => PLACEMENT_CODES[name] === code)
    );
  },
  encode: placements => placements.map(name => PLACEMENT_CODES[name])
};

const patternMacros = createEnumCodec([
  ...enumerate(["none", "raw", "escaped"]),
  [false, "none"],
  [true, "raw"]
]);

const SCRIPT_TABLE = createFieldTable(createRegexScriptDraft(), {
  name: [required("scriptName", text), optional("name", text)],
  findRegex: [required("findRegex", text), optional("find", text)],
  replaceString: [required("replaceString", text), optional("replace", text)],
  trimStrings: required("trimStrings", textList),
  placement: required("placement", placement),
  disabled: required("disabled", boolean),
  displayOnly: required("markdownOnly", boolean),
  promptOnly: required("promptOnly", boolean),
  runOnEdit: required("runOnEdit", boolean),
  patternMacros: required("substituteRegex", patternMacros),
  minDepth: required("minDepth", integer),
  maxDepth: required("maxDepth", integer)
});

function hasLegacyDisplayCode(source: JsonObject): boolean {
  return placementCodes.decode(source.placement)?.includes(LEGACY_DISPLAY_CODE) ?? false;
}

function readScripts(
  sources: unknown[],
  fallbackName: string,
  warnings: ImportWarning[]
): Script[] {
  return selectObjects(sources, warnings).map((source, order) => {
    const { values, remainder } = readFields(SCRIPT_TABLE, source);
    const legacyFlags = hasLegacyDisplayCode(source) && { displayOnly: true, promptOnly: true };
    const draft = { ...values, ...legacyFlags, order, extensions: { remainder } };
    const script = normalizeName(draft, fallbackName, warnings);
    if (!isValidFindRegex(script))
      warnings.push({ code: "invalidPattern", scriptName: script.name });
    return script;
  });
}

function writeScript(script: Script): JsonObject {
  const values = { ...script, name: getExportName(script) };
  const remainder = getRemainder(script);
  if (!remainder || !hasLegacyDisplayCode(remainder)) {
    return writeFields(SCRIPT_TABLE, values, remainder);
  }
  const { placement, displayOnly, promptOnly } = decodeFields(SCRIPT_TABLE, remainder);
  const keepsLegacyCode =
    script.displayOnly && script.promptOnly && isEqual(placement, script.placement);
  return keepsLegacyCode
    ? writeFields(SCRIPT_TABLE, { ...values, displayOnly, promptOnly }, remainder)
    : writeFields(SCRIPT_TABLE, values, omitKeys(remainder, ["placement"]));
}

function writeScripts(scripts: Script[]): JsonObject[] {
  return [...scripts].sort((left, right) => left.order - right.order).map(writeScript);
}

export function readRegexFile(sources: unknown[], fileStem: string): RegexItem {
  const warnings: ImportWarning[] = [];
  return { kind: "regex", scripts: readScripts(sources, fileStem, warnings), warnings };
}

/** Moves the scripts at `path` out of a card's or a preset's `remainder`. */
export function extractScripts(
  remainder: JsonObject,
  path: string[],
  fallbackName: string,
  warnings: ImportWarning[]
): Script[] {
  const raw = getPath(remainder, path);
  if (!Array.isArray(raw) && !(isObject(raw) && "findRegex" in raw)) return [];
  setPath(remainder, path, []);
  return readScripts([raw].flat(), fallbackName, warnings);
}

export function embedScripts(output: JsonObject, path: string[], scripts: Script[]): void {
  if (scripts.length > 0) setPath(output, path, writeScripts(scripts));
}

/** One script is written as an object, any other number as an array, by ascending `order`. */
export function exportRegexScripts(scripts: Script[]): string {
  const objects = writeScripts(scripts);
  return formatJsonFile(objects.length === 1 ? objects[0] : objects);
}
