import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { completeSteps, parseLibraryFile } from "@inkfern/formats";
import { createPromptInput, toEntity } from "../../test/promptFixtures";
import { activateLore } from "../lore";
import { createMacroContext, expandMacros } from "../macros";
import { applyRegexScripts, selectRegexScripts } from "../regex";

const CONTEXT_SIZE = 8192;
const PLACEMENTS = { 1: "input", 2: "output", 3: "command", 5: "lore", 6: "reasoning" };

const casesDirectory = path.resolve(
  __dirname,
  "../../../..",
  process.env.COMPAT_DIRECTORY || "packages/core/test/fixtures",
  "conformance"
);

const cases = readdirSync(casesDirectory)
  .filter(fileName => fileName.endsWith(".json"))
  .flatMap(fileName => JSON.parse(readFileSync(path.join(casesDirectory, fileName), "utf8")));

function importLines(name, values) {
  const result = completeSteps(
    parseLibraryFile({
      name,
      bytes: Buffer.from(values.map(value => JSON.stringify(value)).join("\n"))
    })
  );
  if (!result.ok) throw new Error(`Import of ${name} failed: ${JSON.stringify(result.error)}`);
  return result.item;
}

function createCaseInput(context, fileMessages = context.messages ?? []) {
  const { depth_prompt: prompt = "", ...fields } = context.character ?? {};
  const data = { ...fields, name: context.char, extensions: { depth_prompt: { prompt } } };
  const { character } = importLines("card.json", [{ spec: "chara_card_v2", data }]);
  const { messages } = importLines("chat.jsonl", [{ chat_metadata: {} }, ...fileMessages]);
  return createPromptInput({
    character,
    persona: { name: context.user, description: context.persona ?? "" },
    messages: messages.map(message => toEntity(message, `message${message.index}`)),
    variables: context.variables ?? {},
    globalVariables: context.globalVariables ?? {}
  });
}

function getMode({ isMarkdown, isPrompt, isEdit }) {
  if (isMarkdown) return "display";
  if (isPrompt) return "prompt";
  return isEdit ? "edited" : "stored";
}

async function runMacroCase({ input, context, expected }) {
  const macros = createMacroContext(createCaseInput(context));
  expect(expandMacros(input, macros, { original: context.original })).toBe(expected);
}

async function runRegexCase({ script, input, context, expected }) {
  const source = createCaseInput(context);
  const scripts = selectRegexScripts(importLines("regex.json", [script]).scripts, source);
  const target = {
    placement: PLACEMENTS[context.placement],
    mode: getMode(context),
    depth: context.depth ?? undefined
  };
  const guard = source.regexGuard;
  const output = await guard.run(() =>
    applyRegexScripts(input, target, { scripts, macros: createMacroContext(source), guard })
  );
  expect(output).toBe(expected);
}

async function runLoreCase({ entries, messages, context, settings, expectedActivatedUids }) {
  const source = createCaseInput(context, messages);
  const { lorebook } = importLines("lorebook.json", [{ entries }]);
  const scanMessages = source.messages
    .filter(({ hidden }) => !hidden)
    .map(({ id, index, name, swipes, activeSwipe }) => {
      const prefix = settings.world_info_include_names ? `${name}: ` : "";
      return { id, index, text: prefix + swipes[activeSwipe].text };
    });
  const book = toEntity({ ...lorebook, scanDepth: settings.world_info_depth }, "book");
  const { activated } = await source.regexGuard.run(() =>
    activateLore({
      lorebooks: { chat: [], character: [], global: [book] },
      messages: [...scanMessages].reverse(),
      chatLength: source.chatLength,
      timers: [],
      generationType: "normal",
      tokenBudget: (CONTEXT_SIZE * settings.world_info_budget) / 100,
      macros: createMacroContext(source),
      guard: source.regexGuard,
      transformContent: text => text,
      defaults: {
        caseSensitive: settings.world_info_case_sensitive,
        matchWholeWords: settings.world_info_match_whole_words,
        recursiveScanning: settings.world_info_recursive,
        useGroupScoring: settings.world_info_use_group_scoring
      }
    })
  );
  expect(activated.map(({ entry }) => entry.uid)).toEqual(expectedActivatedUids);
}

test.each(cases.map(testCase => [testCase.name, testCase]))(
  "conformance: %s",
  (_name, testCase) => {
    if (testCase.entries) return runLoreCase(testCase);
    return testCase.script ? runRegexCase(testCase) : runMacroCase(testCase);
  }
);
