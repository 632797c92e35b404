import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "./routes";

/** The browser's URLs. Phones register no URL scheme. */
export const LINKING: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Library: "", Chats: "chats" } },
      Character: "character/:characterId?",
      Generator: "generate",
      Import: "import",
      Chat: "chat/:chatId",
      Wallet: { path: "wallet", parse: { requiredGems: Number } },
      Settings: "settings",
      Personas: "personas",
      Persona: "persona/:personaId?",
      Lorebooks: "lorebooks",
      Lorebook: "lorebook/:lorebookId",
      LorebookSettings: "lorebook-settings/:lorebookId?",
      LoreEntry: { path: "lorebook/:lorebookId/entry/:uid?", parse: { uid: Number } },
      Presets: "presets",
      Preset: "preset/:presetId?",
      RegexScripts: "regex-scripts",
      RegexScript: "regex-script/:scriptId?",
      QuickReplySets: "quick-replies",
      QuickReplySet: "quick-reply-set/:setId?",
      Models: "models",
      ProviderKey: "key/:keyId?",
      CloudSync: "sync",
      Privacy: "privacy",
      DeleteAccount: "delete-account"
    }
  }
};

/** Matches no URL of the account's screens, so the browser's address returns to the root. */
export const ROOT_LINKING: LinkingOptions<StackRoutes> = {
  enabled: LINKING.enabled,
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => "/"
};
