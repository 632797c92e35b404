import { createPresetDraft, exportPreset } from "..";
import { exportJson, exportText, importJson } from "../../test/roundTrip";

const PRESET = {
  prompts: [
    { identifier: "main", content: "Narrate." },
    { identifier: "style", content: "Be terse.", injection_position: 1, injection_depth: 2 },
    { identifier: "unlisted", content: "Rhyme." }
  ],
  prompt_order: [
    { character_id: 100000, order: [{ identifier: "main", enabled: false }] },
    {
      character_id: "100001",
      order: [
        { identifier: "style", enabled: true },
        { identifier: "deleted", enabled: true },
        { identifier: "main", enabled: true }
      ]
    }
  ]
};

test("lists ordered blocks first and unlisted ones as disabled", () => {
  expect(importJson(PRESET).preset).toMatchObject({
    promptTemplate: "Narrate.",
    blocks: [
      { identifier: "style", enabled: true, injection: { depth: 2, order: 100 } },
      { identifier: "main", enabled: true, content: "" },
      { identifier: "unlisted", enabled: false }
    ]
  });
});

test("exports an unedited preset without added fields", () => {
  expect(exportJson(importJson(PRESET))).toEqual(PRESET);
});

test("writes block switches to the active order only", () => {
  const item = importJson(PRESET);
  item.preset.blocks.forEach(block => (block.enabled = !block.enabled));
  const [unused, active] = exportJson(item).prompt_order;
  expect(unused).toEqual(PRESET.prompt_order[0]);
  expect(active.order.map(({ identifier, enabled }) => [identifier, enabled])).toEqual([
    ["style", false],
    ["deleted", true],
    ["main", false],
    ["unlisted", true]
  ]);
});

test("clamps and reports a value, and exports the original until it is edited", () => {
  const item = importJson({ openai_max_tokens: 64000 });
  expect(item.warnings).toEqual([
    { code: "valueClamped", field: "maxTokens", original: 64000, value: 8192 }
  ]);
  expect(exportJson(item).openai_max_tokens).toBe(64000);
  item.preset.maxTokens = 500;
  expect(exportJson(item).openai_max_tokens).toBe(500);
});

test("removes and reports credentials", () => {
  const item = importJson({ ...PRESET, proxy_password: "secret-value", custom_url: "" });
  expect(item.warnings).toEqual([{ code: "credentialsRemoved", fields: ["proxy_password"] }]);
  expect(JSON.stringify(item) + exportText(item)).not.toContain("secret-value");
});

test("reads and edits a legacy prompt key", () => {
  const item = importJson({ ...PRESET, main_prompt: "Old text." });
  expect(item.preset.promptTemplate).toBe("Old text.");
  item.preset.promptTemplate = "";
  expect(importJson(exportJson(item)).preset.promptTemplate).toBe("");
});

test.each([
  [{ temperature: 1, max_context: 8000, max_length: 150 }, 150, 8000],
  [{ temperature: 1, repetition_penalty: 1, genamt: 200, max_length: 4096 }, 200, 4096],
  [{ presetVersion: 3, parameters: { max_length: 40 } }, 40, 16384]
])("reads the lengths of the NovelAI preset %j", (source, maxTokens, contextSize) => {
  expect(importJson(source).preset).toMatchObject({ maxTokens, contextSize });
});

test("combines the sections of a master export and reports the others", () => {
  const item = importJson({
    preset: { temp: 0.5 },
    sysprompt: { content: "Narrate." },
    instruct: {}
  });
  expect(item.preset).toMatchObject({ temperature: 0.5, promptTemplate: "Narrate." });
  expect(item.warnings).toEqual([{ code: "sectionsNotApplied", sections: ["instruct"] }]);
});

test("reads a prompt-manager export with its flat order", () => {
  const data = { prompts: [PRESET.prompts[1]], prompt_order: PRESET.prompt_order[1].order };
  const item = importJson({ version: 1, type: "full", data });
  expect(item.preset.blocks.map(block => block.identifier)).toEqual(["style", "main"]);
  expect(exportJson(item).prompt_order).toEqual([
    { character_id: 100001, order: data.prompt_order }
  ]);
});

test("exports a preset made in the app as a Chat Completion preset", () => {
  const fields = { temperature: 0.4, promptTemplate: "Narrate.", postHistory: "Be brief." };
  const item = importJson(JSON.parse(exportPreset(createPresetDraft(fields), [])));
  expect(item).toMatchObject({ presetType: "chatCompletion", preset: fields });
});

test("exports post-history text given to a preset without a jailbreak block", () => {
  const item = importJson(PRESET);
  item.preset.postHistory = "Be brief.";
  const { preset } = importJson(exportJson(item));
  expect(preset.postHistory).toBe("Be brief.");
  expect(preset.blocks).toContainEqual(
    expect.objectContaining({ identifier: "jailbreak", enabled: true })
  );
});
