import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { characterScreens } from "../features/character";
import { chatScreens } from "../features/chat";
import { generatorScreens } from "../features/generator";
import { importScreens } from "../features/import";
import { lorebookScreens } from "../features/lorebooks";
import { modelScreens } from "../features/models";
import { personaScreens } from "../features/personas";
import { presetScreens } from "../features/presets";
import { quickReplyScreens } from "../features/quick-replies";
import { regexScreens } from "../features/regex";
import { settingsScreens } from "../features/settings";
import { syncScreens } from "../features/sync";
import { walletScreens } from "../features/wallet";
import type { ScreenMap, StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: ScreenMap = {
  Tabs: () => TabNavigator,
  ...characterScreens,
  ...chatScreens,
  ...generatorScreens,
  ...importScreens,
  ...lorebookScreens,
  ...modelScreens,
  ...personaScreens,
  ...presetScreens,
  ...quickReplyScreens,
  ...regexScreens,
  ...settingsScreens,
  ...syncScreens,
  ...walletScreens
};

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: "slide_from_right",
  // iOS 26 otherwise goes back on any horizontal drag, also on a slider or a reply.
  fullScreenGestureEnabled: false
} as const;

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(SCREENS).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackRoutes}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
