import { countGenerations, resolveQuickReply } from "@inkfern/core/quickReplies";
import { truncateText, type QuickReply, type QuickReplySet } from "@inkfern/formats";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { showToast, Text, Touchable } from "../../../components";
import { useListItems } from "../../../hooks";
import { useLibrary } from "../../../session";
import { useTheme } from "../../../styles/theme";
import { appendPrice, useChatView } from "../chatView";
import { GemPrice } from "../GemPrice";

const MAX_LABEL_LENGTH = 40;

export function QuickReplyBar(): ReactElement | null {
  const { t } = useTranslation(["chat", "common"]);
  const { tw } = useTheme();
  const { session, replyGemCost } = useChatView();
  const isBusy = useStore(session.store, state => state.isBusy);
  const sets = useListItems(useLibrary().quickReplySets.list);
  const chips = useMemo(
    () =>
      sets
        .filter(set => set.enabled)
        .sort((a, b) => a.createdAt - b.createdAt)
        .flatMap(set =>
          set.items
            .filter(item => !item.hidden && item.message.trim() !== "")
            .map(item => ({
              set,
              item,
              label: truncateText(item.label.trim() || item.message, MAX_LABEL_LENGTH),
              generationCount: countGenerations(resolveQuickReply(item, set, ""))
            }))
        ),
    [sets]
  );

  async function runItem(item: QuickReply, set: QuickReplySet): Promise<void> {
    const previousDraft = session.draft.text;
    const reply = resolveQuickReply(item, set, previousDraft);
    if (reply.type === "unsupported") {
      const { command } = reply;
      return showToast(t("quickReplies.unsupported", { command }), { tone: "warning" });
    }
    await session.runQuickReply(item, set, showToast);
    if (countGenerations(reply) > 0 || session.draft.text.includes(previousDraft.trim())) return;
    const onPress = (): void => session.draft.setText(previousDraft);
    showToast(t("quickReplies.replacedDraft"), {
      action: { label: t("common:actions.undo"), onPress }
    });
  }

  if (chips.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="toolbar"
      tabIndex={isBusy ? 0 : undefined}
      aria-label={t("quickReplies.label")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`gap-2 px-3`}
    >
      {chips.map(({ set, item, label, generationCount }) => (
        <Touchable
          key={`${set.id}/${item.id}`}
          aria-label={appendPrice(label, generationCount * replyGemCost)}
          disabled={isBusy}
          onPress={() => void runItem(item, set)}
          style={tw`min-w-11 rounded-full py-1`}
        >
          <View
            style={tw`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full bg-surface px-3.5 py-1`}
          >
            <Text variant="control" numberOfLines={1}>
              {label}
            </Text>
            <GemPrice gemCount={generationCount * replyGemCost} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
