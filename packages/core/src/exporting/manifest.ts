import type { ModelRef } from "@inkfern/formats";
import { z } from "zod";

export const MANIFEST_PATH = "inkfern-manifest.json";
export const MANIFEST_VERSION = 1;

/** The directories of a SillyTavern data directory, and the two locations that Inkfern adds. */
export const ARCHIVE_LAYOUT = {
  characters: "characters",
  chats: "chats",
  lorebooks: "worlds",
  presets: "OpenAI Settings",
  quickReplySets: "QuickReplies",
  personaAvatars: "User Avatars",
  regexScripts: "regex",
  personas: "personas.json"
} as const;

const path = z.string();
const count = z.int().nonnegative();
const createdAt = z.int();
const identity = { name: z.string().trim().min(1), createdAt };
const speaker = { ...identity, promptName: z.string().nullable() };
const modelRef = z.custom<ModelRef>(
  value => typeof value === "string" && /^(official|byok):/.test(value)
);
const scriptFields = z.object({ ...identity, order: z.number() });

/** `fields` are assigned to the entity that the file at `path` gives. Links are paths. */
const entrySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("character"),
    path,
    fields: z.object({
      ...speaker,
      allowsScopedScripts: z.boolean(),
      specVersion: z.enum(["v1", "v2", "v3"]),
      source: z.enum(["import", "manual", "ai"])
    }),
    hasAvatar: z.boolean(),
    lorebookPaths: z.array(path),
    scripts: z.array(scriptFields)
  }),
  z.object({
    kind: z.literal("lorebook"),
    path,
    fields: z.object({ ...identity, isGlobal: z.boolean() })
  }),
  z.object({
    kind: z.literal("preset"),
    path,
    fields: z.object({ ...identity, allowsScopedScripts: z.boolean() }),
    /** False for a preset that is only a template; its file lists SillyTavern's standard blocks. */
    hasBlocks: z.boolean(),
    scripts: z.array(scriptFields)
  }),
  z.object({ kind: z.literal("regex"), path, scripts: z.array(scriptFields) }),
  z.object({
    kind: z.literal("quickReply"),
    path,
    fields: z.object({ ...identity, enabled: z.boolean() })
  }),
  z.object({
    kind: z.literal("persona"),
    path,
    /** A persona's `path` identifies it in links, whether or not an image is stored there. */
    personas: z.array(z.object({ avatarFileName: z.string(), path, fields: z.object(speaker) }))
  }),
  z.object({
    kind: z.literal("chat"),
    path,
    fields: z.object({
      title: z.string(),
      createdAt,
      modelRef: modelRef.nullable(),
      autoSummarize: z.boolean(),
      autoSummaryEvery: z.int().positive(),
      vectorMemory: z.boolean()
    }),
    characterPath: path.nullable(),
    personaPath: path.nullable(),
    presetPath: path.nullable(),
    lorebookPaths: z.array(path),
    /** Here `summaryUpToIndex` and `unfinishedIndexes` count the file's messages from 0. */
    summary: z.object({ text: z.string(), summaryUpToIndex: count }).nullable(),
    unfinishedIndexes: z.array(count),
    loreTimers: z.array(
      z.object({
        type: z.enum(["sticky", "cooldown"]),
        entryKey: z.string(),
        start: z.number(),
        end: z.number()
      })
    ),
    draft: z.string()
  })
]);

export const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  entries: z.array(entrySchema),
  preferences: z.object({
    defaultPersonaPath: path.nullable(),
    activePresetPath: path.nullable(),
    defaultModelRef: modelRef.nullable(),
    globalVariables: z.record(z.string(), z.string())
  })
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry<Kind = string> = Extract<z.infer<typeof entrySchema>, { kind: Kind }>;
export type ScriptFields = z.infer<typeof scriptFields>;

const [character, lorebook, preset, , quickReply, persona, chat] = entrySchema.options;

/** Each schema's `parse` picks the manifest's fields from an entity. */
export const FIELD_SCHEMAS = {
  character: character.shape.fields,
  lorebook: lorebook.shape.fields,
  preset: preset.shape.fields,
  quickReply: quickReply.shape.fields,
  persona: persona.shape.personas.element.shape.fields,
  chat: chat.shape.fields,
  script: scriptFields
};
