import {
  createChatWriter,
  getPersonaAvatarFileName,
  getPromptName,
  type Chat,
  type ChatExport,
  type Message
} from "@inkfern/formats";
import { createYieldPoint } from "../scheduling";
import { getMessageKey, type Library } from "../storage";
import type { ExportContext } from "./characterExport";
import { ignoreUnreadableRecord } from "./readEntity";

const PAGE_SIZE = 100;
const FALLBACK_NAMES = { characterName: "Character", userName: "User" };

/** Everything that a chat file holds except the messages. */
export async function readChatExport(library: Library, chat: Chat): Promise<ChatExport> {
  const { defaultPersonaId } = await library.preferences.getAll();
  const personas = await library.personas.list.getAll();
  const lorebooks = await library.lorebooks.list.getAll();
  const characters = await library.characters.list.getAll();
  const character = characters.find(({ id }) => id === chat.characterId);
  const chatPersona = personas.find(({ id }) => id === chat.personaId);
  const persona = chatPersona ?? personas.find(({ id }) => id === defaultPersonaId);
  return {
    settings: chat,
    variables:
      (await library.chatStates.read(chat.id).catch(ignoreUnreadableRecord))?.variables ?? {},
    summary: (await library.chatSummaries.read(chat.id).catch(ignoreUnreadableRecord)) ?? null,
    characterName: character ? getPromptName(character) : FALLBACK_NAMES.characterName,
    userName: persona ? getPromptName(persona) : FALLBACK_NAMES.userName,
    lorebookName: lorebooks.find(({ id }) => id === chat.lorebookIds[0])?.name,
    personaAvatarFileName: chatPersona && getPersonaAvatarFileName(chatPersona)
  };
}

/** Yields the JSONL text one page of messages at a time, and passes each page to `visitPage`. */
export async function* iterateChatText(
  { library, signal }: ExportContext,
  chatId: string,
  content: ChatExport,
  visitPage?: (messages: Message[]) => void
): AsyncIterable<string> {
  const yieldToUi = createYieldPoint(signal);
  const writer = createChatWriter(content);
  yield writer.header;
  let cursor: string | undefined;
  do {
    const page = await library.messages.getPageAfter(chatId, { limit: PAGE_SIZE, cursor });
    const last = page.at(-1);
    cursor = last && getMessageKey(last);
    visitPage?.(page);
    yield writer.write(page);
    await yieldToUi();
  } while (cursor);
  yield writer.finish();
}
