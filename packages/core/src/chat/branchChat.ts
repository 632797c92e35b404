import type { Chat, Message } from "@inkfern/formats";
import { createYieldPoint } from "../scheduling";
import { createId, getMessageKey, type Library } from "../storage";

const BATCH_SIZE = 200;

async function copyMessages(library: Library, lastMessage: Message, chatId: string): Promise<void> {
  const yieldToUi = createYieldPoint();
  let page = [lastMessage];
  while (page[0]) {
    await library.messages.insert(page.map(message => ({ ...message, chatId, id: createId() })));
    await yieldToUi();
    const cursor = getMessageKey(page[0]);
    page = await library.messages.getPageBefore(lastMessage.chatId, { limit: BATCH_SIZE, cursor });
  }
}

/** Copies `chat` up to and including `lastMessage`, with its settings and variables. */
export async function branchChat(
  library: Library,
  chat: Chat,
  lastMessage: Message,
  title: string
): Promise<Chat> {
  const { entity: branch, change } = library.chats.prepareCreate({ ...chat, title });
  const identity = { id: branch.id };
  try {
    await copyMessages(library, lastMessage, branch.id);
  } catch (error) {
    await library.messages.removeAll(branch.id);
    throw error;
  }

  const state = await library.chatStates.get(chat.id);
  if (state) await library.chatStates.create(state, identity);
  const summary = await library.chatSummaries.get(chat.id);
  // A summary that reaches past `lastMessage` tells of events that the branch does not have.
  if (summary && summary.summaryUpToIndex <= lastMessage.index + 1) {
    await library.chatSummaries.create(summary, identity);
  }
  // The chat is written last, so that an interruption leaves no partial branch in the list.
  await library.database.write(() => [change]);
  return branch;
}
