import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { ErrorState, Logo, Screen, Skeleton } from "../components";
import { AccountNavigator } from "../navigation/AccountNavigator";
import { LINKING, ROOT_LINKING } from "../navigation/linking";
import { SignedOutNavigator } from "../navigation/SignedOutNavigator";
import { ThemedNavigationContainer } from "../navigation/ThemedNavigationContainer";
import { AccountScopeContext, useSessionStore } from "../session/contexts";
import { useTheme } from "../styles/theme";
import { AccountEffects } from "./AccountEffects";

/** Shows the launch state until the stored session has loaded, so sign-in never flashes. */
export function SessionGate({ overlay }: { overlay: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const sessionStore = useSessionStore();
  const { phase, restoreSession } = useStore(sessionStore);

  useEffect(() => {
    if (sessionStore.getState().phase.status === "loading") void restoreSession();
  }, [sessionStore, restoreSession]);

  switch (phase.status) {
    case "loading":
      return (
        <View style={tw`flex-1 items-center justify-center bg-canvas`}>
          <Skeleton>
            <Logo size={96} />
          </Skeleton>
        </View>
      );
    case "failed":
      return (
        <Screen>
          <ErrorState error={phase.error} onRetry={restoreSession} />
        </Screen>
      );
    case "signedOut":
    case "deletionPending": {
      // A sign-in resumes at the current URL, unless the user ended the last session there.
      const hasUserLeft = "end" in phase && phase.end && phase.end.reason !== "expired";
      return (
        <ThemedNavigationContainer linking={hasUserLeft ? ROOT_LINKING : undefined}>
          <SignedOutNavigator />
        </ThemedNavigationContainer>
      );
    }
    case "signedIn":
      return (
        <AccountScopeContext value={phase.scope}>
          <ThemedNavigationContainer linking={LINKING}>
            <AccountNavigator />
            <AccountEffects />
            {overlay}
          </ThemedNavigationContainer>
        </AccountScopeContext>
      );
  }
}
