import type { ChatNotice } from "@inkfern/core/chat";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Gem from "lucide-react-native/icons/gem";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Banner, Button, Icon, Text } from "../../../components";
import { getLoadedValue } from "../../../hooks";
import { useTheme } from "../../../styles/theme";
import { getBalance, useWallet } from "../../wallet";
import { appendPrice, useChatView } from "../chatView";
import { useCopyText } from "../useCopyText";
import { describeProblem } from "./describeProblem";

/** Of the window. A provider's error text has any length, and the keyboard can be open. */
const MAX_HEIGHT_SHARE = 0.3;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

function useNoticeActions({ problem, retryRequest }: ChatNotice): NoticeAction[] {
  const { t } = useTranslation(["chat", "common"]);
  const navigation = useNavigation();
  const copyText = useCopyText();
  const { session, replyGemCost, openSheet } = useChatView();
  const chooseModel = { label: t("notice.chooseModel"), onPress: () => openSheet("model") };

  switch (problem.type) {
    case "insufficientGems": {
      const { requiredGems } = problem;
      const onPress = (): void => navigation.navigate("Wallet", { requiredGems });
      return [{ label: t("notice.getGems"), onPress }];
    }
    case "modelUnavailable":
      if (problem.reason === "model_retired") return [chooseModel];
      return [
        chooseModel,
        problem.reason === "pro_lapsed"
          ? { label: t("common:actions.upgrade"), onPress: () => navigation.navigate("Wallet") }
          : { label: t("notice.addKey"), onPress: () => navigation.navigate("Models") }
      ];
    case "promptTooLarge":
      return [{ label: t("menu.settings"), onPress: () => openSheet("settings") }];
    case "replyNotSaved":
      return [{ label: t("notice.copyReply"), onPress: () => copyText(problem.text) }];
    default: {
      if (!retryRequest) return [];
      const label = t(
        retryRequest.type === "continue" ? "actions.continue" : "common:actions.retry"
      );
      return [
        {
          label: problem.type === "offline" ? label : appendPrice(label, replyGemCost),
          onPress: () => void session.generateReply(retryRequest)
        }
      ];
    }
  }
}

function NoticeView({ notice }: { notice: ChatNotice }): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { session } = useChatView();
  const actions = useNoticeActions(notice);
  const { title, message } = describeProblem(notice.problem);
  const isAboutGems = notice.problem.type === "insufficientGems";

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  if (notice.problem.type === "offline") {
    return (
      <View role="status" style={tw`flex-row items-center gap-2 pl-4 pr-1`}>
        <Icon icon={WifiOff} size={16} color="warning" />
        <Text variant="control" color="warning" style={tw`flex-1`}>
          {message}
        </Text>
        {actions.map(action => (
          <Button key={action.label} size="compact" variant="plain" {...action} />
        ))}
      </View>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * MAX_HEIGHT_SHARE }}
      contentContainerStyle={tw`px-3 py-1`}
    >
      <Banner
        icon={isAboutGems ? Gem : CircleAlert}
        tone={isAboutGems ? "gem" : "warning"}
        title={title}
        message={message}
      >
        {actions.map(action => (
          <Button key={action.label} size="compact" variant="surface" {...action} />
        ))}
        <Button
          size="compact"
          variant="ghost"
          label={t("notice.dismiss")}
          onPress={() => session.dismissNotice()}
        />
      </Banner>
    </ScrollView>
  );
}

/** Why the last request failed or ended early, with what to do next. */
export function ChatNoticeBar(): ReactElement | null {
  const { session } = useChatView();
  const notice = useStore(session.store, state => state.notice);
  const wallet = getLoadedValue(useWallet());
  if (!notice) return null;
  const { problem } = notice;
  const isResolved =
    problem.type === "insufficientGems" && wallet && getBalance(wallet) >= problem.requiredGems;
  return isResolved ? null : <NoticeView notice={notice} />;
}
