import { createChatDraft, createMessageDraft, getPromptName, type Chat } from "@inkfern/formats";
import { prepareGreetingSwipes } from "../prompt";
import type { RegexGuard } from "../regex";
import type { Library } from "../storage";
import { createChatContext, saveChatState } from "./chatContext";
import { resolveBaseSetup } from "./chatSetup";

/** Creates a chat whose first message has the character's greetings as its swipes. */
export async function startChat(
  library: Library,
  characterId: string,
  regexGuard: RegexGuard
): Promise<Chat> {
  const { entity: chat, change } = library.chats.prepareCreate(createChatDraft({ characterId }));
  const setup = await resolveBaseSetup(library, chat);
  if (!setup) throw new Error(`No character has characterId "${characterId}"`);
  const greeting = await prepareGreetingSwipes(createChatContext(setup, regexGuard));
  if (greeting.swipes.length > 0) {
    await library.messages.insert([
      createMessageDraft("", {
        chatId: chat.id,
        index: 0,
        role: "assistant",
        name: getPromptName(setup.character),
        swipes: greeting.swipes
      })
    ]);
  }
  await saveChatState(library, chat.id, setup, greeting);
  // The chat is written last, so that an interruption leaves no chat without its greeting.
  await library.database.write(() => [change]);
  return chat;
}
