import type { Message } from "@inkfern/formats";
import { prepareEditedText, type ChatContext } from "../prompt";
import type { Library } from "../storage";
import { getChatLength, saveChatState } from "./chatContext";

/** An index outside the stored swipes selects the nearest one. */
export async function selectSwipe(
  library: Library,
  message: Message,
  swipeIndex: number
): Promise<void> {
  await library.messages.update(message, ({ swipes }) => ({
    activeSwipe: Math.max(0, Math.min(swipeIndex, swipes.length - 1)),
    status: "done"
  }));
}

/** Replaces the text of the swipe that is active in `message`. */
export async function editMessage(
  library: Library,
  message: Message,
  text: string,
  context: ChatContext
): Promise<void> {
  const edited = await prepareEditedText(text, message.role, context);
  await library.messages.update(message, ({ swipes }) => ({
    swipes: swipes.map((swipe, index) =>
      index === message.activeSwipe ? { ...swipe, text: edited.text } : swipe
    ),
    status: "done"
  }));
  await saveChatState(library, message.chatId, context, edited);
}

/** Resolves to the function that undoes the deletion. */
export async function deleteMessage(
  library: Library,
  message: Message
): Promise<() => Promise<void>> {
  const { chatId } = message;
  await library.messages.remove(message);

  // The next message reuses the indexes of a deleted tail, and the summary does not cover it.
  const chatLength = getChatLength(await library.messages.getPageBefore(chatId, { limit: 1 }));
  const { summaryUpToIndex = 0 } = (await library.chatSummaries.get(chatId)) ?? {};
  const isSummaryClamped = summaryUpToIndex > chatLength;
  if (isSummaryClamped) {
    await library.chatSummaries.update(chatId, { summaryUpToIndex: chatLength });
  }

  return async () => {
    if (!(await library.chats.get(chatId))) return;
    await library.messages.insert([message]);
    if (isSummaryClamped && (await library.messages.getLast(chatId))?.id === message.id) {
      await library.chatSummaries.update(chatId, { summaryUpToIndex });
    }
  };
}
