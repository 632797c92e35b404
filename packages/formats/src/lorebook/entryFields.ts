import { createLoreEntry, type LoreEntry, type LoreScanSource } from "../entities";
import {
  boolean,
  commaList,
  count,
  createEnumCodec,
  enumerate,
  generationTypes,
  invertedBoolean,
  nonEmptyText,
  number,
  numericRole,
  text,
  type Codec
} from "../fields/codecs";
import {
  createFieldTable,
  optional,
  required,
  type FieldLocations,
  type FieldTable,
  type Location
} from "../fields/fieldTable";

export type ForeignDialect = "novelAi" | "agnai" | "risu";
export type Dialect = "standalone" | "embedded" | ForeignDialect;

/** Files store `scanSources` as one flag per source. */
type EntryValues = LoreEntry & Record<LoreScanSource, boolean>;

const NO_SCAN_SOURCES: Record<LoreScanSource, boolean> = {
  personaDescription: false,
  characterDescription: false,
  characterPersonality: false,
  characterDepthPrompt: false,
  scenario: false,
  creatorNotes: false
};
const SCAN_SOURCES = Object.keys(NO_SCAN_SOURCES) as LoreScanSource[];

export function toEntryValues(entry: LoreEntry): EntryValues {
  const values = { ...entry, ...NO_SCAN_SOURCES };
  for (const source of entry.scanSources) values[source] = true;
  return values;
}

export function fromEntryValues(values: EntryValues): LoreEntry {
  const entry: LoreEntry & Partial<EntryValues> = {
    ...values,
    scanSources: SCAN_SOURCES.filter(source => values[source])
  };
  for (const source of SCAN_SOURCES) Reflect.deleteProperty(entry, source);
  return entry;
}

const numericPosition = createEnumCodec([
  ...enumerate([
    "beforeCharacter",
    "afterCharacter",
    "beforeAuthorsNote",
    "afterAuthorsNote",
    "atDepth",
    "beforeExamples",
    "afterExamples",
    "outlet"
  ]),
  ["before_char", "beforeCharacter"],
  ["after_char", "afterCharacter"]
]);

/** A root `position` that is a name defers to the more precise `extensions.position`. */
const unnamedPosition: Codec<LoreEntry["position"]> = {
  ...numericPosition,
  decode: raw => (number.decode(raw) === undefined ? undefined : numericPosition.decode(raw))
};

const namedPosition: Codec<LoreEntry["position"]> = {
  decode: numericPosition.decode,
  encode: position => (position === "beforeCharacter" ? "before_char" : "after_char")
};

const keyLogic = createEnumCodec(enumerate(["andAny", "notAll", "notAny", "andAll"]));

type Locate = <Value>(key: string, codec: Codec<Value>) => Location<Value>[];

/** The fields that the two dialects store under the same name, apart from level and case. */
function locateAdvancedFields(locate: Locate): FieldLocations<EntryValues> {
  return {
    depth: locate("depth", count),
    role: locate("role", numericRole),
    outletName: locate("outletName", text),
    secondaryKeyLogic: locate("selectiveLogic", keyLogic),
    probability: locate("probability", number),
    useProbability: locate("useProbability", boolean),
    scanDepth: locate("scanDepth", count),
    caseSensitive: [...locate("caseSensitive", boolean), optional("case_sensitive", boolean)],
    matchWholeWords: locate("matchWholeWords", boolean),
    excludeRecursion: locate("excludeRecursion", boolean),
    preventRecursion: locate("preventRecursion", boolean),
    delayUntilRecursion: locate("delayUntilRecursion", count),
    group: locate("group", text),
    groupOverride: locate("groupOverride", boolean),
    groupWeight: locate("groupWeight", number),
    useGroupScoring: locate("useGroupScoring", boolean),
    sticky: locate("sticky", count),
    cooldown: locate("cooldown", count),
    delay: locate("delay", count),
    ignoreBudget: locate("ignoreBudget", boolean),
    triggers: locate("triggers", generationTypes),
    personaDescription: locate("matchPersonaDescription", boolean),
    characterDescription: locate("matchCharacterDescription", boolean),
    characterPersonality: locate("matchCharacterPersonality", boolean),
    characterDepthPrompt: locate("matchCharacterDepthPrompt", boolean),
    scenario: locate("matchScenario", boolean),
    creatorNotes: locate("matchCreatorNotes", boolean)
  };
}

const CAMEL_CASE_EXTENSION_KEYS = ["selectiveLogic", "useProbability"];

function toExtensionPath(key: string): string {
  if (CAMEL_CASE_EXTENSION_KEYS.includes(key)) return `extensions.${key}`;
  return `extensions.${key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}`;
}

const DEFAULTS = toEntryValues(createLoreEntry({ uid: 0 }));
const EMBEDDED_DEFAULTS: EntryValues = {
  ...DEFAULTS,
  position: "afterCharacter",
  selective: false
};
const FOREIGN_DEFAULTS: EntryValues = { ...DEFAULTS, selective: false };
const TITLE = [optional("comment", nonEmptyText), optional("name", nonEmptyText)];

export const ENTRY_TABLES: Record<Dialect, FieldTable<EntryValues>> = {
  // Card sites write entries with the keys of both dialects; the later locations keep them in step.
  standalone: createFieldTable(DEFAULTS, {
    keys: [required("key", commaList), optional("keys", commaList)],
    secondaryKeys: [optional("keysecondary", commaList), optional("secondary_keys", commaList)],
    title: TITLE,
    content: required("content", text),
    constant: optional("constant", boolean),
    selective: optional("selective", boolean),
    order: [optional("order", number), optional("insertion_order", number)],
    position: [
      optional("position", unnamedPosition),
      optional("extensions.position", numericPosition),
      optional("position", numericPosition)
    ],
    enabled: [optional("disable", invertedBoolean), optional("enabled", boolean)],
    ...locateAdvancedFields((key, codec) => [
      optional(key, codec),
      optional(toExtensionPath(key), codec)
    ])
  }),
  embedded: createFieldTable(EMBEDDED_DEFAULTS, {
    keys: required("keys", commaList),
    secondaryKeys: optional("secondary_keys", commaList),
    title: TITLE,
    content: required("content", text),
    constant: optional("constant", boolean),
    selective: required("selective", boolean),
    order: required("insertion_order", number),
    position: [
      required("extensions.position", numericPosition),
      optional("position", namedPosition)
    ],
    enabled: required("enabled", boolean),
    ...locateAdvancedFields((key, codec) => [optional(toExtensionPath(key), codec)])
  }),
  novelAi: createFieldTable(FOREIGN_DEFAULTS, {
    keys: optional("keys", commaList),
    title: optional("displayName", text),
    content: optional("text", text),
    constant: optional("forceActivation", boolean),
    order: optional("contextConfig.budgetPriority", number),
    enabled: optional("enabled", boolean)
  }),
  agnai: createFieldTable(FOREIGN_DEFAULTS, {
    keys: optional("keywords", commaList),
    title: optional("name", text),
    content: optional("entry", text),
    order: optional("weight", number),
    enabled: optional("enabled", boolean)
  }),
  risu: createFieldTable(FOREIGN_DEFAULTS, {
    keys: optional("key", commaList),
    secondaryKeys: optional("secondkey", {
      ...commaList,
      encode: keys => keys.join(", "),
      blank: ""
    }),
    title: optional("comment", text),
    content: optional("content", text),
    constant: optional("alwaysActive", boolean),
    selective: optional("selective", boolean),
    order: optional("insertorder", number),
    probability: optional("activationPercent", number)
  })
};
