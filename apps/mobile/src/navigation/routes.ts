import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabRoutes = { Library: undefined; Chats: undefined };

/** An editor without an id creates a new entity. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The `source` "ai" opens the unsaved draft of the generator. */
  Character: { characterId?: string; source?: "ai" } | undefined;
  Generator: undefined;
  Import: undefined;
  /** `messageKey` opens the chat at that message instead of the newest one. */
  Chat: { chatId: string; messageKey?: string };
  /** `requiredGems` is the price that the balance did not cover. */
  Wallet: { requiredGems?: number } | undefined;
  Settings: undefined;
  Personas: undefined;
  Persona: { personaId?: string } | undefined;
  Lorebooks: undefined;
  Lorebook: { lorebookId: string };
  LorebookSettings: { lorebookId?: string } | undefined;
  LoreEntry: { lorebookId: string; uid?: number };
  Presets: undefined;
  Preset: { presetId?: string } | undefined;
  RegexScripts: undefined;
  RegexScript: { scriptId?: string } | undefined;
  QuickReplySets: undefined;
  QuickReplySet: { setId?: string } | undefined;
  Models: undefined;
  ProviderKey: { keyId?: string } | undefined;
  CloudSync: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/**
 * The stack screens that a feature contributes. Metro loads a module at its first use, so with
 * getters the phone runs a screen's code only when that screen opens.
 */
export type ScreenMap = { [Name in keyof StackRoutes]?: () => ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing contract
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the declarations
    interface RootParamList extends StackRoutes {}
  }
}
