import { resolveBaseSetup, type BaseChatSetup } from "@inkfern/core/chat";
import { getRecordPrefix, RECORD_PREFIX, type Library, type Loadable } from "@inkfern/core/storage";
import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";
import { getLoadedValue } from "../../hooks";
import { useLibrary } from "../../session";

type SetupState = Loadable<BaseChatSetup | undefined>;

async function loadSetup(library: Library, chatId: string): Promise<SetupState> {
  try {
    const chat = await library.chats.get(chatId);
    return { status: "ready", value: chat && (await resolveBaseSetup(library, chat)) };
  } catch (error) {
    return { status: "error", error };
  }
}

/** Follows a chat's effective settings. The value is undefined once the chat is deleted. */
export function useChatSetup(chatId: string): { setup: SetupState; reload: () => void } {
  const library = useLibrary();
  const [setup, setSetup] = useState<SetupState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let latestLoadNumber = 0;
    const refreshSetup = async (): Promise<void> => {
      const loadNumber = ++latestLoadNumber;
      const next = await loadSetup(library, chatId);
      if (loadNumber !== latestLoadNumber) return;
      setSetup(current =>
        current.status === next.status && shallow(getLoadedValue(current), getLoadedValue(next))
          ? current
          : next
      );
    };
    void refreshSetup();
    const messagePrefix = getRecordPrefix("message");
    return library.database.subscribe(RECORD_PREFIX, changes => {
      if (changes.some(({ key }) => !key.startsWith(messagePrefix))) void refreshSetup();
    });
  }, [library, chatId, attemptCount]);

  return { setup, reload: () => setAttemptCount(count => count + 1) };
}
