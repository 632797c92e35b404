import type { Message } from "@inkfern/formats";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FastForward from "lucide-react-native/icons/fast-forward";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Button, Icon, IconButton, Text, Touchable, type IconComponent } from "../../../components";
import { useTheme } from "../../../styles/theme";
import { appendPrice, useChatView } from "../chatView";
import { GemPrice } from "../GemPrice";

/** Below this window width, the row only fits with less padding around its prices. */
const MIN_PADDED_WIDTH = 360;
const ICON_PROPS = { variant: "muted", iconSize: 18 } as const;

interface ActionRowProps {
  /** The chat's last message. */
  message: Message;
  offersNewReply: boolean;
  onDismissOffer: () => void;
  onSwipe: (message: Message, step: 1 | -1) => void;
  onEdit: (message: Message) => void;
  onOpenMenu: (message: Message) => void;
}

function GenerateButton(props: {
  type: "regenerate" | "continue";
  icon: IconComponent;
}): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const { session, replyGemCost } = useChatView();
  return (
    <Touchable
      aria-label={appendPrice(t(`actions.${props.type}`), replyGemCost)}
      onPress={() => void session.generateReply({ type: props.type })}
      style={tw`min-h-11 min-w-11 flex-row items-center justify-center gap-1 ${width >= MIN_PADDED_WIDTH ? "px-2.5" : "px-1.5"}`}
    >
      <Icon icon={props.icon} size={18} color="textMuted" />
      <GemPrice gemCount={replyGemCost} />
    </Touchable>
  );
}

function SwipePager({ message, onSwipe }: ActionRowProps): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center`}>
      <IconButton
        {...ICON_PROPS}
        icon={ChevronLeft}
        label={t("swipes.previous")}
        disabled={message.activeSwipe === 0}
        onPress={() => onSwipe(message, -1)}
      />
      <Text variant="label" color="textMuted" style={tw`-mx-1`}>
        {t("swipes.position", { number: message.activeSwipe + 1, total: message.swipes.length })}
      </Text>
      <IconButton
        {...ICON_PROPS}
        icon={ChevronRight}
        label={t("swipes.next")}
        onPress={() => onSwipe(message, 1)}
      />
    </View>
  );
}

function Actions(props: ActionRowProps): ReactElement {
  const { message, offersNewReply, onDismissOffer, onEdit, onOpenMenu } = props;
  const { t } = useTranslation(["chat", "common"]);
  const { tw } = useTheme();
  const { session, replyGemCost } = useChatView();
  const isReply = message.role === "assistant" && !message.hidden;
  const renderPricedButton = (label: string, type: "swipe" | "normal"): ReactElement => (
    <Button
      size="compact"
      variant="soft"
      label={appendPrice(label, replyGemCost)}
      onPress={() => void session.generateReply({ type })}
      style={tw`my-0 shrink`}
    />
  );

  return (
    <>
      {isReply ? (
        <SwipePager {...props} />
      ) : (
        <View style={tw`pl-2`}>{renderPricedButton(t("actions.reply"), "normal")}</View>
      )}
      {isReply && offersNewReply ? (
        <View style={tw`shrink flex-row items-center`}>
          {renderPricedButton(t("swipes.newReply"), "swipe")}
          <IconButton
            {...ICON_PROPS}
            icon={X}
            label={t("common:actions.cancel")}
            onPress={onDismissOffer}
          />
        </View>
      ) : (
        <View style={tw`flex-row items-center`}>
          {isReply && <GenerateButton type="regenerate" icon={RefreshCw} />}
          {isReply && <GenerateButton type="continue" icon={FastForward} />}
          <IconButton
            {...ICON_PROPS}
            icon={Pencil}
            label={t("common:actions.edit")}
            onPress={() => onEdit(message)}
          />
          <IconButton
            {...ICON_PROPS}
            icon={Ellipsis}
            label={t("common:actions.more")}
            onPress={() => onOpenMenu(message)}
          />
        </View>
      )}
    </>
  );
}

/** The controls below the last message. It keeps its height while a reply streams. */
export function ActionRow(props: ActionRowProps): ReactElement {
  const { tw } = useTheme();
  const isBusy = useStore(useChatView().session.store, state => state.isBusy);
  return (
    <View
      style={tw`min-h-12 w-full max-w-content flex-row flex-wrap items-center justify-between self-center px-1`}
    >
      {!isBusy && <Actions {...props} />}
    </View>
  );
}
