import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components";
import { useChatEffects } from "../features/chat";
import { useFileDropEffects } from "../features/import";
import { useMemoryEffects } from "../features/memory";
import { useModelCatalogEffects } from "../features/models";
import { useRegexEffects } from "../features/regex";
import { useSyncEffects } from "../features/sync";
import { useWalletEffects } from "../features/wallet";
import { useLibrary } from "../session";

function useUnreadableRecordNotice(): void {
  const { t } = useTranslation();
  const { database } = useLibrary();
  useEffect(() => {
    const reportedKeys = new Set<string>();
    return database.subscribeToUnreadableRecords(key => {
      if (!reportedKeys.has(key)) showToast(t("errors.unreadable"), { tone: "warning" });
      reportedKeys.add(key);
    });
  }, [database, t]);
}

/** The background work that runs while an account is signed in, whichever screen shows. */
export function AccountEffects(): null {
  useMemoryEffects();
  useUnreadableRecordNotice();
  useRegexEffects();
  useWalletEffects();
  useModelCatalogEffects();
  useChatEffects();
  useFileDropEffects();
  useSyncEffects();
  return null;
}
