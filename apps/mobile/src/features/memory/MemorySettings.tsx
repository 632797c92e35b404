import { saveSummary } from "@inkfern/core/memory";
import type { IndexStatus } from "@inkfern/core/vectorMemory";
import type { Chat, Draft } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Badge, Button, Icon, ProgressBar, SelectItem, SettingsGroup } from "../../components";
import { requestConfirmation, SettingsItem, showErrorToast, SwitchItem } from "../../components";
import { useAction } from "../../hooks";
import { i18next } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { useModelSummary } from "../models";
import { useIsPro } from "../wallet";
import type { IndexStore } from "./vectorIndex";

const SUMMARY_INTERVALS = [10, 20, 30, 50, 100];

interface MemorySettingsProps {
  chat: Chat;
  indexStore: IndexStore;
}

export function MemorySettings({ chat, indexStore }: MemorySettingsProps): ReactElement {
  const { t } = useTranslation(["memory", "common"]);
  const { chats } = useLibrary();
  const { source, summaryCost } = useModelSummary(chat.modelRef);
  const price = t("auto.price", { price: t("common:gems", { count: summaryCost }) });

  function updateChat(fields: Partial<Draft<Chat>>): void {
    chats.update(chat.id, fields).catch(showErrorToast);
  }

  return (
    <SettingsGroup>
      <SwitchItem
        title={t("auto.title")}
        subtitle={source === "byok" ? t("auto.free") : summaryCost > 0 ? price : undefined}
        isOn={chat.autoSummarize}
        onChange={autoSummarize => updateChat({ autoSummarize })}
      />
      {chat.autoSummarize && (
        <SelectItem
          title={t("auto.every")}
          choices={SUMMARY_INTERVALS.map(count => ({
            value: count,
            title: t("auto.interval", { count })
          }))}
          value={chat.autoSummaryEvery}
          onChange={autoSummaryEvery => updateChat({ autoSummaryEvery })}
        />
      )}
      <VectorMemoryItem
        isOn={chat.vectorMemory}
        indexStore={indexStore}
        onChange={vectorMemory => updateChat({ vectorMemory })}
      />
    </SettingsGroup>
  );
}

function describeIndexStatus(status: IndexStatus): string {
  if (status.state === "error") return describeError(status.error);
  if (status.state === "ready") {
    return i18next.t("memory:vector.ready", { count: status.chunkCount });
  }
  return i18next.t("memory:vector.indexing", { percentage: Math.floor(status.progress * 100) });
}

interface VectorMemoryItemProps {
  isOn: boolean;
  indexStore: IndexStore;
  onChange: (isOn: boolean) => void;
}

function VectorMemoryItem({ isOn, indexStore, onChange }: VectorMemoryItemProps): ReactElement {
  const { t } = useTranslation(["memory", "common"]);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const status = useStore(indexStore);
  const isPro = useIsPro();
  const row = { title: t("vector.title"), badge: <Badge tone="gem" label={t("common:pro")} /> };

  if (!isPro) {
    return (
      <SettingsItem
        {...row}
        subtitle={t("vector.description")}
        indicator={<Icon icon={Lock} size={18} color="gem" />}
        onPress={() => navigation.navigate("Wallet")}
      />
    );
  }
  return (
    <>
      <SwitchItem
        {...row}
        subtitle={isOn ? describeIndexStatus(status) : t("vector.description")}
        subtitleColor={isOn && status.state === "error" ? "danger" : undefined}
        isOn={isOn}
        onChange={onChange}
      />
      {isOn && status.state === "indexing" && (
        <View style={tw`px-3.5 pb-3`}>
          <ProgressBar label={row.title} fraction={status.progress} />
        </View>
      )}
    </>
  );
}

export function ClearSummaryButton({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation("memory");
  const { tw } = useTheme();
  const library = useLibrary();
  const clearSummary = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("reset.title"),
      message: t("reset.message"),
      confirmLabel: t("reset.confirm"),
      isDestructive: true
    });
    if (isConfirmed) await saveSummary(library, chatId, { text: "", summaryUpToIndex: 0 });
  });
  return (
    <Button
      size="compact"
      variant="muted"
      label={t("reset.action")}
      onPress={clearSummary.run}
      style={tw`self-center`}
    />
  );
}
