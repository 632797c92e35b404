import { readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { completeSteps, parseLibraryFile } from "..";
import { jsonValue, SOURCE_ARBITRARIES } from "../../test/arbitraries";
import {
  createTextFile,
  exportJson,
  exportText,
  findLostPaths,
  getModelledValues,
  importJson,
  importLines,
  parseOrThrow
} from "../../test/roundTrip";

const PARAMETERS = { seed: 20270110, numRuns: 150 };
const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures/samples/edge");
const FIXTURES = JSON.parse(
  readFileSync(path.join(FIXTURE_DIRECTORY, "manifest.json"), "utf8")
).map(entry => ({
  name: entry.path,
  bytes: readFileSync(path.join(FIXTURE_DIRECTORY, entry.path))
}));

const EDITS = {
  character({ character, lorebook }, text) {
    Object.assign(character, { description: text, tags: [text] });
    character.depthPrompt.text = text;
    lorebook?.entries.forEach(entry => Object.assign(entry, { title: text, position: "atDepth" }));
  },
  lorebook({ lorebook }, text) {
    lorebook.entries.reverse();
    lorebook.entries.forEach(entry => Object.assign(entry, { keys: [text], enabled: false }));
  },
  preset({ preset }, text) {
    Object.assign(preset, { temperature: 0.25, worldInfoFormat: text, prefixesNames: true });
    if (preset.blocks.some(block => block.identifier === "main")) preset.promptTemplate = text;
    preset.blocks.reverse().forEach(block => (block.enabled = true));
  },
  persona: ({ personas }, text) => personas.forEach(persona => (persona.description = text)),
  quickReply: ({ quickReplySet }, text) =>
    quickReplySet.items.reverse().forEach(item => (item.message = text)),
  regex: ({ scripts }, text) =>
    scripts.forEach(script => Object.assign(script, { replaceString: text, promptOnly: false })),
  chat({ messages, settings }, text) {
    settings.authorsNote.text = text;
    for (const message of messages) {
      message.swipes.push({ text, reasoning: text });
      message.activeSwipe = (message.activeSwipe + 1) % message.swipes.length;
      message.hidden = !message.hidden;
    }
  }
};

/** Replaces the value that `selectors` reach, one key per level, in a copy of `source`. */
function replaceValue(source, selectors, replacement) {
  const keys = typeof source === "object" && source !== null ? Object.keys(source) : [];
  if (selectors.length === 0 || keys.length === 0) return replacement;
  const key = keys[selectors[0] % keys.length];
  const value = replaceValue(source[key], selectors.slice(1), replacement);
  return Array.isArray(source) ? source.with(Number(key), value) : { ...source, [key]: value };
}

function expectErrorOrExportableItem(file) {
  const result = completeSteps(parseLibraryFile(file));
  if (!result.ok) expect(result.error.cause).toEqual(expect.any(String));
  else
    expect(
      completeSteps(parseLibraryFile(createTextFile("Export.json", exportText(result.item)))).ok
    ).toBe(true);
}

describe.each(Object.entries(SOURCE_ARBITRARIES))("any %s", (kind, arbitrary) => {
  const importSource = kind === "chat" ? importLines : importJson;

  test("exports every field with its original value", () => {
    const property = fc.property(arbitrary, source => {
      expect(findLostPaths(source, exportJson(importSource(source)))).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test("exports its edits", () => {
    const property = fc.property(arbitrary, fc.string(), (source, text) => {
      const item = importSource(source);
      EDITS[kind](item, text);
      const reimported = parseOrThrow(createTextFile("Sample.json", exportText(item)));
      expect(getModelledValues(reimported)).toEqual(getModelledValues(item));
    });
    fc.assert(property, PARAMETERS);
  });

  test("gives an item or a typed error with any value replaced", () => {
    const selectors = fc.array(fc.nat(), { maxLength: 5 });
    const property = fc.property(arbitrary, selectors, jsonValue, (source, path, replacement) => {
      const text = JSON.stringify(replaceValue(source, path, replacement));
      expectErrorOrExportableItem(createTextFile("Sample.json", text));
    });
    fc.assert(property, PARAMETERS);
  });
});

test("a truncated file gives an item or a typed error", () => {
  const property = fc.property(fc.constantFrom(...FIXTURES), fc.nat(), ({ name, bytes }, length) =>
    expectErrorOrExportableItem({ name, bytes: bytes.subarray(0, length % (bytes.length + 1)) })
  );
  fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});

test("a file with changed bytes gives an item or a typed error", () => {
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.property(fc.constantFrom(...FIXTURES), changes, (file, byteChanges) => {
    const bytes = Uint8Array.from(file.bytes);
    for (const [index, byte] of byteChanges) bytes[index % bytes.length] = byte;
    expectErrorOrExportableItem({ name: file.name, bytes });
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});
