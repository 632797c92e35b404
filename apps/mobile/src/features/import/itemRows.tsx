import type { ImportCandidate, ImportFailure, ItemKind } from "@inkfern/core/importing";
import BookOpen from "lucide-react-native/icons/book-open";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileX from "lucide-react-native/icons/file-x";
import ImageOff from "lucide-react-native/icons/image-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Regex from "lucide-react-native/icons/regex";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserRound from "lucide-react-native/icons/user-round";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { Icon, IconTile, SettingsItem, type IconComponent } from "../../components";
import { CardAvatar } from "./CardAvatar";
import { describeProblem } from "./describeItem";

const KIND_ICONS: Record<Exclude<ItemKind, "character">, IconComponent> = {
  lorebook: BookOpen,
  persona: UserRound,
  preset: SlidersHorizontal,
  regex: Regex,
  quickReply: Zap,
  chat: MessageCircle
};

export function ItemPicture({ candidate }: { candidate: ImportCandidate }): ReactElement {
  const { details, source, names } = candidate;
  if (details.kind !== "character") return <IconTile icon={KIND_ICONS[details.kind]} />;
  return <CardAvatar name={names[0] ?? ""} source={details.hasAvatar ? source : undefined} />;
}

export function FailureRow({ failure }: { failure: ImportFailure }): ReactElement {
  const isImage = ["noCharacterData", "notPng", "corruptPng"].includes(failure.problem.cause);
  return (
    <SettingsItem
      icon={isImage ? ImageOff : FileX}
      tone="danger"
      title={failure.fileName}
      subtitle={describeProblem(failure.problem)}
      subtitleColor="danger"
      subtitleLineCount={6}
      indicator={<Icon icon={CircleAlert} size={22} color="danger" />}
    />
  );
}
