import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { inflateSync } from "node:zlib";
import { decode } from "png-chunk-text";
import extractChunks from "png-chunks-extract";
import { completeSteps, exportCharacterPng, isPng, parseLibraryFile } from ".";
import {
  createTextFile,
  exportJson,
  exportText,
  findLostPaths,
  getModelledValues,
  parseOrThrow,
  toCharacterExport
} from "../test/roundTrip";

const samplesDirectory = path.resolve(
  __dirname,
  "../../..",
  process.env.COMPAT_DIRECTORY || "packages/formats/test/fixtures",
  "samples"
);

const samples = readdirSync(samplesDirectory).flatMap(directory => {
  const manifestPath = path.join(samplesDirectory, directory, "manifest.json");
  if (!existsSync(manifestPath)) return [];
  return JSON.parse(readFileSync(manifestPath, "utf8")).map(entry => ({
    ...entry,
    title: `${directory}/${entry.path}`,
    file: {
      name: path.basename(entry.path),
      bytes: new Uint8Array(readFileSync(path.join(samplesDirectory, directory, entry.path)))
    }
  }));
});

const countWhere = (items, predicate) => items.filter(predicate).length;
const findWarnings = (item, code) => item.warnings.filter(warning => warning.code === code);

function getUnclampedValue(item, field) {
  const warning = findWarnings(item, "valueClamped").find(warning => warning.field === field);
  return warning?.original ?? item.preset[field];
}

const DESCRIBERS = {
  character: ({ character, lorebook, scripts, hasAvatar }) => ({
    ...character,
    alternateGreetingCount: character.alternateGreetings.length,
    entryCount: lorebook?.entries.length ?? 0,
    scriptCount: scripts.length,
    hasAvatar
  }),
  lorebook: ({ lorebook: { entries } }) => ({
    entryCount: entries.length,
    enabledEntryCount: countWhere(entries, entry => entry.enabled),
    constantEntryCount: countWhere(entries, entry => entry.constant),
    keys: entries.map(entry => entry.keys)
  }),
  persona: ({ personas, defaultIndex }) => ({
    personaCount: personas.length,
    names: personas.map(persona => persona.name),
    defaultName: personas[defaultIndex]?.name ?? null
  }),
  preset: item => ({
    presetType: item.presetType,
    ...Object.fromEntries(
      ["temperature", "topP", "maxTokens", "contextSize"].map(field => [
        field,
        getUnclampedValue(item, field)
      ])
    ),
    promptCount: exportJson(item).prompts.length,
    enabledPromptCount: countWhere(item.preset.blocks, block => block.enabled),
    scriptCount: item.scripts.length
  }),
  regex: item => {
    const names = item.scripts.map(script => script.name);
    const invalidNames = findWarnings(item, "invalidPattern").map(warning => warning.scriptName);
    return {
      scriptCount: names.length,
      names,
      validNames: names.filter(name => !invalidNames.includes(name)),
      invalidScriptCount: invalidNames.length
    };
  },
  quickReply: ({ quickReplySet: { name, items } }) => ({ name, itemCount: items.length }),
  chat: item => ({
    messageCount: item.messages.length,
    userMessageCount: countWhere(item.messages, message => message.role === "user"),
    hiddenMessageCount: countWhere(item.messages, message => message.hidden),
    maxSwipeCount: Math.max(...item.messages.map(message => message.swipes.length)),
    skippedLineCount: findWarnings(item, "linesSkipped")[0]?.count ?? 0,
    activeSwipes: item.messages.map(message => message.activeSwipe),
    roles: item.messages.map(message => message.role)
  })
};

function readEmbeddedCard(bytes) {
  const texts = extractChunks(bytes).flatMap(({ name, data }) => {
    if (name === "tEXt") return decode(data);
    if (name !== "zTXt") return [];
    const end = data.indexOf(0);
    const keyword = Buffer.from(data.subarray(0, end)).toString();
    return { keyword, text: inflateSync(data.subarray(end + 2)).toString() };
  });
  const findText = keyword => texts.find(text => text.keyword.toLowerCase() === keyword)?.text;
  return JSON.parse(Buffer.from(findText("ccv3") ?? findText("chara"), "base64").toString());
}

function parseLines(text) {
  return text.split("\n").flatMap(line => {
    try {
      return JSON.parse(line);
    } catch {
      return [];
    }
  });
}

/** Reads a sample without the code under test. */
function readSource({ kind, file }) {
  if (isPng(file.bytes)) return readEmbeddedCard(file.bytes);
  const text = new TextDecoder().decode(file.bytes);
  return kind === "chat" ? parseLines(text) : JSON.parse(text);
}

/** Applies to `source` the conversions that docs/compatibility.md lists, and no others. */
function applyDocumentedChanges(source, item) {
  if (item.kind === "chat") return "mes" in source[0] ? [{}, ...source] : source;
  if (item.kind === "regex") return source.length === 1 ? source[0] : source;
  const expected = { ...source };
  findWarnings(item, "credentialsRemoved")[0]?.fields.forEach(key =>
    Reflect.deleteProperty(expected, key)
  );
  if (findWarnings(item, "nameMissing").length > 0) {
    expected.data = { ...source.data, name: item.character.name };
  }
  if (source.quickReplySlots) {
    expected.qrList = source.quickReplySlots;
    delete expected.quickReplySlots;
  }
  const entryList = source.type === "risu" ? source.data : source.entries;
  if (item.kind === "lorebook" && Array.isArray(entryList)) {
    ["lorebookVersion", "kind", "type", "data"].forEach(key =>
      Reflect.deleteProperty(expected, key)
    );
    expected.entries = Object.fromEntries(
      entryList.map((entry, index) => {
        const converted = { ...entry };
        if (typeof entry.key === "string") delete converted.key;
        if (typeof entry.position === "string") delete converted.position;
        return [item.lorebook.entries[index].uid, converted];
      })
    );
  }
  return expected;
}

test("the directory has samples", () => {
  expect(samples.length).toBeGreaterThan(0);
});

describe.each(samples.filter(({ kind }) => kind === "error"))("$title", ({ file, expected }) => {
  test("is rejected with its cause", () => {
    expect(completeSteps(parseLibraryFile(file))).toEqual({
      ok: false,
      error: { cause: expected.cause }
    });
  });
});

describe.each(samples.filter(({ kind }) => kind !== "error"))("$title", sample => {
  const { file, kind } = sample;

  test("imports with the expected values and leaves the bytes unchanged", () => {
    const originalBytes = Buffer.from(file.bytes);
    const item = parseOrThrow(file);
    expect(item.kind).toBe(kind);
    const { extendsSpec } = sample.expected;
    expect({ ...DESCRIBERS[kind](item), extendsSpec }).toMatchObject(sample.expected);
    expect(originalBytes.equals(file.bytes)).toBe(true);
  });

  test("exports every field at its original level with its original value", () => {
    const item = parseOrThrow(file);
    const expected = applyDocumentedChanges(readSource(sample), item);
    expect(findLostPaths(expected, exportJson(item))).toEqual([]);
  });

  test("imports its own export to the same values", () => {
    const item = parseOrThrow(file);
    const expected = getModelledValues(item);
    // A sampler preset has no blocks until export gives it the default ones.
    if (item.preset?.blocks.length === 0) delete expected.preset.blocks;
    if (kind === "chat" && !item.settings.extensions.remainder)
      delete expected.suggestedCharacterName;
    const reimported = parseOrThrow(createTextFile(file.name, exportText(item)));
    expect(getModelledValues(reimported)).toMatchObject(expected);
  });

  if (kind !== "character") return;

  test("exports a PNG with the same image and the same card", () => {
    const item = parseOrThrow(file);
    const avatar = item.hasAvatar ? file.bytes : null;
    const bytes = completeSteps(exportCharacterPng(toCharacterExport(item), avatar));
    const getImageData = png =>
      Buffer.concat(extractChunks(png).flatMap(({ name, data }) => (name === "IDAT" ? data : [])));
    expect(getImageData(bytes).equals(getImageData(avatar ?? bytes))).toBe(true);
    expect(getModelledValues(parseOrThrow({ name: file.name, bytes }))).toEqual(
      getModelledValues(item)
    );
  });
});
