import { searchMessages, type MessageHit } from "@inkfern/core/search";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { showErrorToast } from "../../components";
import { useLibrary } from "../../session";

const TYPING_PAUSE_MS = 120;
const NO_HITS: readonly MessageHit[] = [];

interface MessageSearch {
  hits: readonly MessageHit[];
  isSearching: boolean;
}

/** Searches again on a return to the screen, because messages can have changed in the meantime. */
export function useMessageSearch(query: string): MessageSearch {
  const library = useLibrary();
  const [result, setResult] = useState({ query: "", hits: NO_HITS, isSearching: false });

  useFocusEffect(
    useCallback(() => {
      if (query === "") return;
      const controller = new AbortController();
      const { signal } = controller;
      // A finished result stays during its refresh, so that the list keeps its scroll position.
      const onProgress = (hits: MessageHit[]): void =>
        setResult(current =>
          current.query === query && !current.isSearching
            ? current
            : { query, hits, isSearching: true }
        );
      const timeout = setTimeout(async () => {
        const hits = await searchMessages(library, query, { signal, onProgress }).catch(
          showErrorToast
        );
        if (!signal.aborted) setResult({ query, hits: hits ?? NO_HITS, isSearching: false });
      }, TYPING_PAUSE_MS);
      return () => {
        clearTimeout(timeout);
        controller.abort();
      };
    }, [library, query])
  );

  return result.query === query ? result : { hits: NO_HITS, isSearching: query !== "" };
}
