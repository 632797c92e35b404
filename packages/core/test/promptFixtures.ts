import {
  createCharacterDraft,
  createChatDraft,
  createLorebookDraft,
  createLoreEntry,
  createMessageDraft,
  createPersonaDraft,
  createPresetDraft,
  createRegexScriptDraft
} from "@inkfern/formats";
import type { Entity, Lorebook, LoreEntry, RegexScript, Role } from "@inkfern/formats";
import type { PromptInput } from "../src/prompt";
import { RegexGuard } from "../src/regex";
import { MemoryKeyValueStore } from "./memoryKeyValueStore";

export function toEntity<T extends object>(draft: T, id: string): T & Entity {
  return { id, createdAt: 0, updatedAt: 0, ...draft };
}

export function createScript(fields: Partial<RegexScript>) {
  return toEntity(createRegexScriptDraft({ name: "Script", ...fields }), "script");
}

export function createLorebook(entries: Partial<LoreEntry>[], fields: Partial<Lorebook> = {}) {
  const completeEntries = entries.map((entry, uid) =>
    createLoreEntry({ uid, content: `Fact${uid}.`, ...entry })
  );
  return toEntity(
    createLorebookDraft({ name: "Book", entries: completeEntries, ...fields }),
    "book"
  );
}

/** The roles alternate and end with the user. */
export function createMessages(texts: string[]) {
  return texts.map((text, index) => {
    const role: Role = (texts.length - index) % 2 === 1 ? "user" : "assistant";
    return toEntity(createMessageDraft(text, { chatId: "chat", index, role }), `message${index}`);
  });
}

/** Recalled messages, the last of which has `lastIndex`. */
export function createChunk(texts: string[], lastIndex: number) {
  const firstIndex = lastIndex - texts.length + 1;
  return createMessages(texts).map(message => ({ ...message, index: firstIndex + message.index }));
}

type Overrides = Partial<Omit<PromptInput, "chat" | "character" | "persona" | "preset">> & {
  [Name in "chat" | "character" | "persona" | "preset"]?: Partial<PromptInput[Name]>;
};

/** A chat between Tamsin and Odile. It also serves as a `ChatContext` and a `MacroSource`. */
export function createPromptInput(overrides: Overrides = {}): PromptInput {
  const { chat, character, persona, preset, messages = [], ...rest } = overrides;
  return {
    chat: toEntity(createChatDraft({ characterId: "character", ...chat }), "chat"),
    character: toEntity(createCharacterDraft({ name: "Odile", ...character }), "character"),
    persona: persona === null ? null : createPersonaDraft({ name: "Tamsin", ...persona }),
    preset: createPresetDraft({ promptTemplate: "Main.", ...preset }),
    messages,
    chatLength: messages.length,
    scripts: [],
    regexGuard: new RegexGuard(new MemoryKeyValueStore()),
    lorebooks: { chat: [], character: [], global: [] },
    loreTimers: [],
    variables: {},
    globalVariables: {},
    generationType: "normal",
    random: () => 0,
    now: new Date(2023, 5, 19, 14, 20).getTime(),
    ...rest
  };
}
