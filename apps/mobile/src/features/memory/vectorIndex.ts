import type { IndexStatus } from "@inkfern/core/vectorMemory";
import type { Chat } from "@inkfern/formats";
import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { useAccountScope } from "../../session";
import { useIsPro } from "../wallet";
import { getChatMemory } from "./chatMemory";

export type IndexStore = StoreApi<IndexStatus>;

const INITIAL_STATUS: IndexStatus = { state: "indexing", chunkCount: 0, progress: 0 };

/** Keeps the chat's index current. The status is in a store, so that progress re-renders one row. */
export function useVectorIndex(chat: Chat | undefined): IndexStore {
  const { vectorMemory } = getChatMemory(useAccountScope());
  const [store] = useState(() => createStore<IndexStatus>()(() => INITIAL_STATUS));
  const indexedChatId = useIsPro() && chat?.vectorMemory ? chat.id : undefined;

  useEffect(() => {
    if (!indexedChatId) return;
    store.setState(INITIAL_STATUS, true);
    return vectorMemory.watchIndex(indexedChatId, status => store.setState(status, true));
  }, [vectorMemory, indexedChatId, store]);

  return store;
}
