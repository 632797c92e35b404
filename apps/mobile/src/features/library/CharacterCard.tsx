import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gradient, Portrait, Text, Touchable } from "../../components";
import { formatRelativeTime } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";
import type { LibraryEntry } from "./libraryEntries";

export const CARD_ASPECT_RATIO = 3 / 4;

/** The card's height is fixed, and larger text would overflow its top. */
const MAX_CAPTION_SCALE = 1.4;

export const CharacterCard = memo(function CharacterCard({
  character,
  lastChatAt
}: LibraryEntry): ReactElement {
  const { t } = useTranslation("library");
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Character", { characterId: character.id })}
      style={[
        tw`m-1.5 justify-end overflow-hidden rounded-card`,
        { aspectRatio: CARD_ASPECT_RATIO }
      ]}
    >
      <Portrait
        name={character.name}
        avatarId={character.avatarId}
        monogramSize={56}
        style={StyleSheet.absoluteFill}
      />
      <View style={tw`px-3 pb-3 pt-10`}>
        <Gradient stops={[0, 0.58, 0.78].map(opacity => ({ color: colors.scrim, opacity }))} />
        <Text
          variant="strong"
          color="onImage"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        >
          {character.name}
        </Text>
        <Text
          variant="caption"
          color="onImage"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={tw`opacity-85`}
        >
          {lastChatAt === undefined ? t("noChats") : formatRelativeTime(lastChatAt)}
        </Text>
      </View>
    </Touchable>
  );
});
