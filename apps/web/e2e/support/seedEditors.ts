import type { Library } from "@inkfern/core/storage";
import {
  createCharacterDraft,
  createLorebookDraft,
  createLoreEntry,
  createPersonaDraft,
  createPresetDraft,
  createQuickReplySetDraft,
  createRegexScriptDraft
} from "@inkfern/formats";

export async function seedLorebooks({ lorebooks }: Library) {
  const entries = [
    {
      title: "The Drowned Bell",
      keys: ["bell", "belfry", "tolling"],
      secondaryKeys: ["night"],
      content: "The bell of Old Harrow lies under the lake and rings when a promise is broken."
    },
    {
      title: "How magic works",
      constant: true,
      content: "Every spell costs a memory. The caster never chooses which."
    },
    {
      title: "Captain Isolde Varrow, Warden of the Northern Gate and Keeper of the Keys",
      keys: ["Isolde"],
      content: "Stern, fair and secretly afraid of deep water."
    },
    { title: "霧の森", keys: ["森", "霧"], content: "旅人を迷わせる深い森。", enabled: false },
    { keys: ["/(a+)+(?=b)/"], content: "A key that backtracks." },
    { title: "Unfinished idea" },
    {
      title: "The Salt Road",
      keys: ["road", "caravan"],
      content: "Nine days from the coast to the pass."
    },
    { title: "Lantern Guild", keys: ["guild"], content: "They keep the lights and sell the dark." }
  ].map((fields, uid) => createLoreEntry({ ...fields, uid }));
  const empty = await lorebooks.create(
    createLorebookDraft({ name: "House rules", isGlobal: true })
  );
  await lorebooks.create(
    createLorebookDraft({
      name: "A complete gazetteer of the seven drowned kingdoms and their islands",
      entries: entries.slice(0, 1)
    })
  );
  const lorebook = await lorebooks.create(
    createLorebookDraft({ name: "The Northern Reaches", entries })
  );
  return { lorebook, empty };
}

export async function seedPersonas({ personas, preferences }: Library) {
  const description =
    "A wandering cartographer with ink-stained hands. Curious, dry-humoured and bad at lying.";
  const persona = await personas.create(createPersonaDraft({ name: "Rowan", description }));
  await personas.create(createPersonaDraft({ name: "小夜", description: "月の神社の巫女。" }));
  await personas.create(
    createPersonaDraft({ name: "Sir Bartholomew Quillfeather the Perpetually Unprepared" })
  );
  await preferences.set("defaultPersonaId", persona.id);
  return persona;
}

function createBlock(identifier, name, fields = {}) {
  return {
    identifier,
    name,
    role: "system",
    content: "",
    enabled: true,
    isMarker: false,
    injection: null,
    triggers: [],
    forbidOverrides: false,
    ...fields
  };
}

export async function seedPreset({ presets, regexScripts }: Library) {
  const blocks = [
    createBlock("main", "Main prompt"),
    createBlock("charDescription", "Character description", { isMarker: true }),
    createBlock("pacing", "Slow pacing", { content: "Let scenes unfold over many replies." }),
    createBlock("tense", "Present tense", {
      content: "Write in the present tense.",
      enabled: false
    }),
    createBlock("chatHistory", "Chat history", { isMarker: true }),
    createBlock("senses", "Sensory detail", {
      content: "Add one smell or sound.",
      injection: { depth: 2, order: 100 }
    }),
    ...Array.from({ length: 14 }, (_, index) =>
      createBlock(`genre-${index}`, `Genre ${index + 1}`, { content: "A genre.", enabled: false })
    )
  ];
  const preset = await presets.create(
    createPresetDraft({ name: "Slow Burn", temperature: 1.15, topP: 0.95, blocks })
  );
  await regexScripts.create(
    createRegexScriptDraft({
      name: "Hide planning",
      findRegex: "/<plan>[^]*?<\\/plan>/g",
      scope: { type: "preset", ownerId: preset.id }
    })
  );
  return preset;
}

export async function seedRegexScripts({ regexScripts, characters }: Library) {
  const createScript = fields => regexScripts.create(createRegexScriptDraft(fields));
  const character = await characters.create(
    createCharacterDraft({ name: "Mira", allowsScopedScripts: true })
  );
  await createScript({
    name: "Status panel",
    findRegex: "/<status>.*<\\/status>/s",
    scope: { type: "character", ownerId: character.id }
  });
  await createScript({ name: "Straight quotes", findRegex: "/[“”/g", order: 1, disabled: true });
  return {
    script: await createScript({ name: "Hide stage notes", findRegex: "/\\[note:.*?\\] /gi" }),
    suspended: await createScript({
      name: "Trim speaker names",
      findRegex: "/^(\\w+\\s?)+(?=:)/gm",
      order: 2
    })
  };
}

export async function seedQuickReplies({ quickReplySets }: Library) {
  const items = [
    { label: "Look around", message: "*I take a slow look around.*" },
    { label: "Time skip", message: "/sys Some hours pass. | /trigger" },
    { label: "Roll", message: "/if left=1 right=1 {: /echo yes :}" },
    { label: "続けて", message: "続きを書いてください。", hidden: true }
  ].map((fields, index) => ({ id: index + 1, hidden: false, extensions: {}, ...fields }));
  await quickReplySets.create(createQuickReplySetDraft({ name: "Combat", enabled: false }));
  return quickReplySets.create(createQuickReplySetDraft({ name: "Scene directions", items }));
}
