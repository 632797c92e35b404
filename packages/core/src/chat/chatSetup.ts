import { createPresetDraft } from "@inkfern/formats";
import type { Character, Chat, Lorebook, ModelRef, Persona, RegexScript } from "@inkfern/formats";
import { prepareLorebook, type LorebooksBySource } from "../lore";
import type { VariableState } from "../macros";
import type { ChatContext } from "../prompt";
import { createYieldPoint, runSteps } from "../scheduling";
import type { Library } from "../storage";

const BUILT_IN_PRESET = createPresetDraft();
const NO_VARIABLES = {};

/** A chat's effective settings, except its lorebooks, which can be large and slow to read. */
export interface BaseChatSetup extends VariableState {
  chat: Chat;
  character: Character;
  persona: Persona | null;
  /** The built-in preset has no `id`. */
  preset: ChatContext["preset"];
  /** Every script of the account; the prompt engine evaluates their scopes. */
  scripts: readonly RegexScript[];
  /** The chat's own model; null follows the account's default. */
  modelRef: ModelRef | null;
}

export interface ChatSetup extends BaseChatSetup {
  lorebooks: LorebooksBySource;
}

/** The first of `ids` that refers to an existing entity. */
async function findFirstEntity<T>(
  repository: { getMany(ids: string[]): Promise<T[]> },
  ids: (string | null)[]
): Promise<T | undefined> {
  return (await repository.getMany(ids.filter(id => id !== null)))[0];
}

/** `chat` does not have to be stored yet. Undefined when its character is deleted. */
export async function resolveBaseSetup(
  library: Library,
  chat: Chat
): Promise<BaseChatSetup | undefined> {
  const preferences = await library.preferences.getAll();
  const [character, persona, preset, scripts, state] = await Promise.all([
    library.characters.get(chat.characterId),
    findFirstEntity(library.personas, [chat.personaId, preferences.defaultPersonaId]),
    findFirstEntity(library.presets, [chat.presetId, preferences.activePresetId]),
    library.regexScripts.list.getAll(),
    library.chatStates.get(chat.id)
  ]);
  if (!character) return undefined;
  return {
    chat,
    character,
    persona: persona ?? null,
    preset: preset ?? BUILT_IN_PRESET,
    scripts,
    modelRef: chat.modelRef,
    variables: state?.variables ?? NO_VARIABLES,
    globalVariables: preferences.globalVariables
  };
}

/** Reads and indexes one lorebook at a time, with yield points. Skips deleted ones. */
async function loadLorebooks(library: Library, ids: readonly string[]): Promise<Lorebook[]> {
  const yieldToUi = createYieldPoint();
  const lorebooks: Lorebook[] = [];
  for (const id of ids) {
    const lorebook = await library.lorebooks.get(id);
    if (!lorebook) continue;
    await runSteps(prepareLorebook(lorebook), yieldToUi);
    lorebooks.push(lorebook);
  }
  return lorebooks;
}

/** Undefined when the chat or its character is deleted. */
export async function resolveChatSetup(
  library: Library,
  chatId: string
): Promise<ChatSetup | undefined> {
  const storedChat = await library.chats.get(chatId);
  const setup = storedChat && (await resolveBaseSetup(library, storedChat));
  if (!setup) return undefined;
  const globalIds = (await library.lorebooks.list.getAll())
    .filter(({ isGlobal }) => isGlobal)
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ id }) => id);
  const chat = await loadLorebooks(library, setup.chat.lorebookIds);
  const character = await loadLorebooks(library, setup.character.lorebookIds);
  const global = await loadLorebooks(library, globalIds);
  return { ...setup, lorebooks: { chat, character, global } };
}
