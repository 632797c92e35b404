import type { Library } from "@inkfern/core/storage";

const TIMEOUT_MS = 300;

/**
 * Reads the Library's lists, so that it renders once and in its final order. After `TIMEOUT_MS` it
 * resolves anyway, and the screen shows its loading state. Each list keeps its own failure.
 */
export function preloadLists({ characters, chats, chatActivity }: Library): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, TIMEOUT_MS);
    void Promise.all([characters.list.load(), chats.list.load(), chatActivity.load()]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
