import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { strToU8 } from "fflate";
import { z } from "zod";
import {
  ARCHIVE_LAYOUT,
  MANIFEST_PATH,
  MANIFEST_VERSION,
  manifestSchema,
  type Manifest
} from "../exporting/manifest";
import { cacheByKey, type PickedFile } from "../platform";
import { createId } from "../storage";
import { parseJson } from "../text";
import { createMemorySource, type ImportSource } from "./importSource";
import type { ArchiveRoot, FileListing } from "./importTypes";
import { readSourceBytes } from "./parseSource";
import { ImportProblemError, toImportProblem, type ImportFailure } from "./problems";
import { listZipSources, normalizePath, type ZipSource } from "./zipReader";

const MAX_INFLATED_BYTES = 8 * 1024 ** 3;
const SETTINGS_PATH = "settings.json";
const IMPORTABLE_NAME = /\.(png|jsonl?)$/i;
const SYSTEM_PATH = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

const { characters, chats, lorebooks, presets, quickReplySets, regexScripts } = ARCHIVE_LAYOUT;
const ITEM_DIRECTORIES = [characters, lorebooks, presets, quickReplySets, regexScripts].join("|");
/** SillyTavern fills these with dozens of its own presets, so their files start deselected. */
const OPTIONAL_DIRECTORIES = "TextGen Settings|KoboldAI Settings|NovelAI Settings|sysprompt";
const ITEM_PATH = `(${ITEM_DIRECTORIES}|${chats}/[^/]+|${OPTIONAL_DIRECTORIES})/[^/]+`;
const ROOT_PATTERN = new RegExp(`^(.*?/)??${ITEM_PATH}$`);
const LAYOUT_PATTERN = new RegExp(`^(${ITEM_PATH}|${ARCHIVE_LAYOUT.personas})$`);
const OPTIONAL_PATTERN = new RegExp(`^(${OPTIONAL_DIRECTORIES})/`);
const SUPPORT_PATTERN = new RegExp(
  `^(${MANIFEST_PATH}$|${SETTINGS_PATH}$|${ARCHIVE_LAYOUT.personaAvatars}/)`
);
/** A directory name with a replacement character does not identify one card. */
const CHAT_PATTERN = new RegExp(`^${chats}/([^/\\ufffd]+)/`);

/** The parts of SillyTavern's settings.json that hold library items. The rest is never kept. */
const settingsSchema = z.object({
  power_user: z
    .object({
      personas: z.record(z.string(), z.unknown()),
      persona_descriptions: z.unknown().optional(),
      default_persona: z.unknown().optional()
    })
    .refine(({ personas }) => Object.keys(personas).length > 0)
    .optional()
    .catch(undefined),
  extension_settings: z
    .object({ regex: z.array(z.unknown()).min(1) })
    .optional()
    .catch(undefined)
});

interface RootContent extends Omit<FileListing, "ignoredCount"> {
  /** The number of entries that are items or support them. */
  usedCount: number;
}

async function readJson(source: ImportSource): Promise<unknown> {
  return parseJson(legacyHookDecode(await readSourceBytes(source)));
}

async function readManifest(source: ImportSource): Promise<Manifest> {
  const value = await readJson(source);
  const result = manifestSchema.safeParse(value);
  if (result.success) return result.data;
  const isNewer = z.object({ version: z.number().gt(MANIFEST_VERSION) }).safeParse(value).success;
  throw new ImportProblemError({ cause: isNewer ? "newerManifest" : "invalidManifest" });
}

async function extractSettingsItems(source: ImportSource): Promise<ZipSource[]> {
  const settings = settingsSchema.safeParse(await readJson(source));
  if (!settings.success) throw new ImportProblemError({ cause: "invalidJson" });
  const items = {
    [ARCHIVE_LAYOUT.personas]: settings.data.power_user,
    "regex.json": settings.data.extension_settings?.regex
  };
  return Object.entries(items)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({
      ...createMemorySource(name, strToU8(JSON.stringify(value))),
      path: `${SETTINGS_PATH}/${name}`
    }));
}

/** Groups the entries by the data directory that they belong to; "" is the archive's top. */
function groupByRoot(sources: ZipSource[]): Map<string, Map<string, ZipSource>> {
  const layoutPrefixes = sources.flatMap(({ path, name }) => {
    if (name === MANIFEST_PATH) return [path.slice(0, -name.length)];
    const match = ROOT_PATTERN.exec(path);
    return match ? [match[1] ?? ""] : [];
  });
  const prefixes = new Set(layoutPrefixes);
  const groups = new Map<string, Map<string, ZipSource>>();
  for (const source of sources) {
    let prefix = source.path.slice(0, -source.name.length);
    while (prefix !== "" && !prefixes.has(prefix)) {
      prefix = prefix.slice(0, prefix.slice(0, -1).lastIndexOf("/") + 1);
    }
    const path = source.path.slice(prefix.length);
    const group = groups.get(prefix) ?? new Map<string, ZipSource>();
    groups.set(prefix, group.set(path, { ...source, path }));
  }
  return groups;
}

function isDataDirectory(sources: Map<string, ZipSource>): boolean {
  return sources.has(MANIFEST_PATH) || sources.has(SETTINGS_PATH);
}

async function openRoot(sources: Map<string, ZipSource>): Promise<RootContent> {
  const failures: ImportFailure[] = [];
  async function readOptionalFile<T>(
    path: string,
    read: (source: ImportSource) => Promise<T>
  ): Promise<T | undefined> {
    const source = sources.get(path);
    try {
      return source && (await read(source));
    } catch (error) {
      failures.push({ fileName: path, problem: toImportProblem(error) });
      return undefined;
    }
  }
  const manifest = await readOptionalFile(MANIFEST_PATH, readManifest);
  const settingsItems = await readOptionalFile(SETTINGS_PATH, extractSettingsItems);

  const getId = cacheByKey(createId);
  const root: ArchiveRoot = {
    getId: path => getId(normalizePath(path)),
    getSource: path => sources.get(normalizePath(path)),
    preferences: manifest?.preferences
  };
  const entries = new Map(manifest?.entries.map(entry => [normalizePath(entry.path), entry]));
  const otherSources = [...sources.values()].filter(({ path }) => !SUPPORT_PATTERN.test(path));
  const itemSources = otherSources.filter(
    ({ path }) =>
      IMPORTABLE_NAME.test(path) && (LAYOUT_PATTERN.test(path) || !isDataDirectory(sources))
  );
  const files = [...itemSources, ...(settingsItems ?? [])].map(source => {
    const entry = entries.get(source.path);
    const chatDirectory = CHAT_PATTERN.exec(source.path)?.[1];
    const characterPath =
      entry?.kind === "chat"
        ? entry.characterPath
        : chatDirectory && `${characters}/${chatDirectory}.png`;
    return {
      id: getId(source.path),
      source,
      root,
      entry,
      characterId: characterPath ? root.getId(characterPath) : undefined,
      isOptional: OPTIONAL_PATTERN.test(source.path)
    };
  });
  return { files, failures, usedCount: sources.size - otherSources.length + itemSources.length };
}

/** Lists the library items of an Inkfern backup, a SillyTavern data directory or any other zip. */
export async function openArchive(file: PickedFile): Promise<FileListing> {
  const sources = (await listZipSources(file)).filter(({ path }) => !SYSTEM_PATH.test(path));
  const groups = [...groupByRoot(sources).values()];
  const dataDirectories = groups.filter(isDataDirectory);
  const contents: RootContent[] = [];
  for (const group of dataDirectories.length > 0 ? dataDirectories : groups) {
    contents.push(await openRoot(group));
  }

  const files = contents.flatMap(content => content.files);
  const failures = contents.flatMap(content => content.failures);
  if (files.length + failures.length === 0) throw new ImportProblemError({ cause: "emptyArchive" });
  if (files.reduce((sum, { source }) => sum + source.size, 0) > MAX_INFLATED_BYTES) {
    throw new ImportProblemError({ cause: "tooLarge", maxBytes: MAX_INFLATED_BYTES });
  }
  const usedCount = contents.reduce((sum, content) => sum + content.usedCount, 0);
  return { files, failures, ignoredCount: sources.length - usedCount };
}
