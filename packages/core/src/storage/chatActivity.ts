import { getMessageText, truncateText, type Message, type Role } from "@inkfern/formats";
import { filterChanges, type Change, type Database } from "./database";
import { getChatIdOfMessageKey, getMessagePrefix, getRecordPrefix } from "./keys";
import { LiveList } from "./liveList";

const ACTIVITY_PREFIX = "list/chatActivity/";
const EXCERPT_LENGTH = 160;

/** What lists show of a chat's last message. */
export interface ChatActivity {
  chatId: string;
  excerpt: string;
  role: Role;
  lastMessageAt: number;
}

/** Keeps one `ChatActivity` per chat in step with message writes of any origin. */
export function trackChatActivity(database: Database): LiveList<ChatActivity> {
  database.addWriteHook(async changes => {
    const messageChanges = filterChanges<Message>(changes, getRecordPrefix("message"));
    const chatIds = new Set(messageChanges.map(({ key }) => getChatIdOfMessageKey(key)));
    const after = await Promise.all(
      [...chatIds].map(async chatId => {
        const chatChanges = filterChanges<Message>(messageChanges, getMessagePrefix(chatId));
        const last = await findLastMessage(database, chatId, chatChanges);
        return { key: ACTIVITY_PREFIX + chatId, value: last ? toActivity(last) : null };
      })
    );
    return { after };
  });
  return new LiveList(database, ACTIVITY_PREFIX);
}

/** The chat's last message once `pendingChanges` are written. */
async function findLastMessage(
  database: Database,
  chatId: string,
  pendingChanges: Change<Message>[]
): Promise<Message | undefined> {
  const deletionCount = pendingChanges.filter(({ value }) => value === null).length;
  const stored = await database.scan<Message>({
    prefix: getMessagePrefix(chatId),
    limit: deletionCount + 1,
    reverse: true
  });
  const messagesByKey = new Map(
    [...stored, ...pendingChanges].map(({ key, value }) => [key, value])
  );
  const lastKey = [...messagesByKey.keys()].sort().findLast(key => messagesByKey.get(key));
  return (lastKey && messagesByKey.get(lastKey)) || undefined;
}

function toActivity(message: Message): ChatActivity {
  return {
    chatId: message.chatId,
    excerpt: truncateText(getMessageText(message).trim(), EXCERPT_LENGTH),
    role: message.role,
    lastMessageAt: message.createdAt
  };
}
