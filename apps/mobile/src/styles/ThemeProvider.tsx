import { createContext, useContext, useEffect, useMemo, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { useServices } from "../session/contexts";
import { ThemeContext, THEMES } from "./theme";

const APPEARANCE_KEY = "appearance";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | undefined>(undefined);

export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (!setting) throw new Error("useAppearance requires a ThemeProvider ancestor");
  return setting;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const deviceStore = useMemo(() => services.openKeyValueStore("device"), [services]);
  const [appearance, setAppearance] = useState<Appearance>("system");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    deviceStore.get(APPEARANCE_KEY).then(
      stored => setAppearance(APPEARANCES.find(name => name === stored) ?? "system"),
      // Restoring the session reads the same store and reports the failure.
      () => undefined
    );
  }, [deviceStore]);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      appearance,
      saveAppearance: value => {
        setAppearance(value);
        return deviceStore.write([{ key: APPEARANCE_KEY, value }]);
      }
    }),
    [appearance, deviceStore]
  );

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={THEMES[scheme]}>
        <StatusBar barStyle={scheme === "dark" ? "light-content" : "dark-content"} />
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
