import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Cpu from "lucide-react-native/icons/cpu";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar, BackButton, Button, IconButton, Text, Touchable } from "../../components";
import { useTheme } from "../../styles/theme";
import { MAX_HEADER_FONT_SCALE } from "../../styles/typography";
import { GemChip } from "../wallet";
import { appendPrice, useChatView } from "./chatView";

export function ChatHeader({ modelName }: { modelName: string }): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { session, setup, replyGemCost, openSheet } = useChatView();
  const { chat, character, persona } = setup;
  const personaLabel = persona?.name ?? t("header.noPersona");
  const modelLabel = appendPrice(modelName, replyGemCost);
  const chipProps = { size: "chip", variant: "raised", trailingIcon: ChevronDown } as const;

  function openMenu(): void {
    // The prompt preview reads the stored draft.
    session.savePendingChanges();
    openSheet("menu");
  }

  return (
    <View style={[tw`bg-surface`, { paddingTop: top }]}>
      <View style={tw`w-full max-w-content self-center`}>
        <View style={tw`min-h-13 flex-row items-center pt-1`}>
          <BackButton />
          <Touchable
            aria-label={t("header.openCharacter", { name: character.name })}
            onPress={() => navigation.navigate("Character", { characterId: character.id })}
            style={tw`min-h-11 flex-1 flex-row items-center gap-2.5 pr-2`}
          >
            <Avatar name={character.name} avatarId={character.avatarId} size={36} />
            <View style={tw`flex-1`}>
              <Text
                variant="header"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {character.name}
              </Text>
              {chat.title !== "" && (
                <Text
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {chat.title}
                </Text>
              )}
            </View>
          </Touchable>
          <GemChip />
          <IconButton icon={EllipsisVertical} label={t("header.menu")} onPress={openMenu} />
        </View>
        <View style={tw`flex-row gap-2 px-4 pb-2.5 pt-0.5`}>
          <Button
            {...chipProps}
            icon={User}
            label={personaLabel}
            aria-label={t("header.persona", { name: personaLabel })}
            onPress={() => openSheet("persona")}
            style={tw`shrink`}
          />
          <Button
            {...chipProps}
            icon={Cpu}
            label={modelLabel}
            aria-label={t("header.model", { name: modelLabel })}
            onPress={() => openSheet("model")}
            style={tw`max-w-[64%]`}
          />
        </View>
      </View>
    </View>
  );
}
