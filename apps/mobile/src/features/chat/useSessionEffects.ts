import type { ChatSession } from "@inkfern/core/chat";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { AccessibilityInfo } from "react-native";
import { toPlainText } from "./markdown/parseBlocks";

/** Long enough for the screen's transition to end first. */
const PRELOAD_DELAY_MS = 400;

/** Connects a session to its screen while that screen is the visible one. */
export function useSessionEffects(session: ChatSession): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      void session.draft.load();
      const preloadTimer = setTimeout(() => void session.preloadPrompt(), PRELOAD_DELAY_MS);
      const unsubscribe = session.store.subscribe(({ notice, liveReply }, previous) => {
        if (notice !== previous.notice && notice?.problem.type === "insufficientGems") {
          navigation.navigate("Wallet", { requiredGems: notice.problem.requiredGems });
        }
        if (!liveReply && previous.liveReply?.text) {
          AccessibilityInfo.announceForAccessibility(toPlainText(previous.liveReply.text));
        }
      });
      return () => {
        clearTimeout(preloadTimer);
        unsubscribe();
        session.savePendingChanges();
      };
    }, [session, navigation])
  );
}
