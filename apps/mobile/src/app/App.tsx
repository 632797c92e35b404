import type { AppServices } from "@inkfern/core/platform";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../components/feedback/ToastHost";
import "../i18n";
import { ServicesContext, SessionContext } from "../session/contexts";
import { createSessionStore } from "../session/sessionStore";
import { ThemeProvider } from "../styles/ThemeProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { SessionGate } from "./SessionGate";

interface AppProps {
  services: AppServices;
  /** The entry point's own controls, shown above the screens while an account is signed in. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionContext value={sessionStore}>
              <ThemeProvider>
                <ErrorBoundary>
                  <SessionGate overlay={overlay} />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
