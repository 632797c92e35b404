import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ChatListScreen } from "../features/chat-list";
import { LibraryScreen } from "../features/library";
import { useIsWideWindow } from "../hooks";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const tabBarPosition = useIsWideWindow() ? "left" : "bottom";
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Chats" getComponent={() => ChatListScreen} />
    </Tabs.Navigator>
  );
}
