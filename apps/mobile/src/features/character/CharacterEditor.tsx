import { startChat } from "@inkfern/core/chat";
import type { Character, Draft } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import {
  BackButton,
  Button,
  FormLongTextField,
  Gradient,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  showErrorToast
} from "../../components";
import { countSchema, useEditor, useUniqueNameSchema } from "../../components/library";
import { useAction } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";
import { loadRegexGuard } from "../regex";
import { useAvatarCleanup } from "./AvatarField";
import { CharacterChats } from "./CharacterChats";
import { CharacterHero } from "./CharacterHero";
import { CharacterMenus } from "./CharacterMenus";
import { CharacterSections, type SectionName } from "./CharacterSections";
import { ProfileFields } from "./fieldGroups";
import { getGeneratedDraftStore } from "./generatedDraftStore";

interface CharacterEditorProps {
  /** Undefined while the character is not stored. */
  characterId?: string;
  character: Draft<Character>;
  /** Asks for a new editor, whose form starts from the current `character`. */
  onRestart: () => void;
}

export function CharacterEditor(props: CharacterEditorProps): ReactElement {
  const { characterId, character, onRestart } = props;
  const { t } = useTranslation(["character", "common"]);
  const { tw, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation<ScreenProps<"Character">["navigation"]>();
  const scope = useAccountScope();
  const [openSection, setOpenSection] = useState<SectionName>();
  const [initialCharacter] = useState(character);
  const followUpRef = useRef<(storedId: string) => void>(undefined);
  const { characters } = scope.library;

  const { control, hasChanges, saveAction, discard } = useEditor({
    initialValues: character,
    isNew: !characterId,
    schemas: {
      name: useUniqueNameSchema(characters.list, characterId),
      depthPrompt: z.looseObject({ depth: countSchema })
    },
    async save(changes): Promise<string> {
      if (!characterId) return (await characters.create({ ...character, ...changes })).id;
      await characters.update(
        characterId,
        "name" in changes ? { ...changes, promptName: null } : changes
      );
      return characterId;
    },
    leave(storedId) {
      navigation.setParams({ characterId: storedId, source: undefined });
      if (!characterId && character.source === "ai")
        getGeneratedDraftStore(scope).save(null).catch(showErrorToast);
      onRestart();
      followUpRef.current?.(storedId);
    }
  });
  useAvatarCleanup(useWatch({ control, name: "avatarId" }));

  // Another screen, tab or device changed the character.
  useEffect(() => {
    if (character !== initialCharacter && !hasChanges) onRestart();
  }, [character, initialCharacter, hasChanges, onRestart]);

  /** Runs `followUp` once the character is stored with every edit. */
  function saveThen(followUp?: (storedId: string) => void): void {
    followUpRef.current = followUp;
    if (characterId && !hasChanges) followUp?.(characterId);
    else saveAction.run();
  }

  const openNewChat = useAction(async (storedId: string) => {
    const chat = await startChat(scope.library, storedId, await loadRegexGuard(scope));
    navigation.navigate("Chat", { chatId: chat.id });
  });

  return (
    <Screen>
      {!characterId && <ScreenHeader title={t("newTitle")} />}
      <ScreenScrollView>
        {characterId ? <CharacterHero control={control} /> : <ProfileFields control={control} />}
        <FormLongTextField
          control={control}
          name="description"
          label={t("description.label")}
          placeholder={t("description.placeholder")}
          previewLineCount={3}
        />
        {characterId && <CharacterChats characterId={characterId} />}
        <CharacterSections
          control={control}
          characterId={characterId}
          openSection={openSection}
          onOpenSection={setOpenSection}
        />
      </ScreenScrollView>
      {/* Keeps the status bar legible over the portrait. */}
      <View style={[tw`absolute inset-x-0`, { height: top, pointerEvents: "none" }]}>
        <Gradient stops={[0.85, 0.6, 0].map(opacity => ({ color: colors.canvas, opacity }))} />
      </View>
      {characterId && (
        <View
          style={[
            tw`absolute w-full max-w-content flex-row gap-2 self-center px-3`,
            { top: top + 8, pointerEvents: "box-none" }
          ]}
        >
          <BackButton variant="overlay" />
          <View style={[tw`flex-1`, { pointerEvents: "none" }]} />
          <CharacterMenus
            characterId={characterId}
            name={character.name}
            saveThen={saveThen}
            onDelete={discard}
          />
        </View>
      )}
      <ScreenFooter>
        <Button
          variant="soft"
          label={t("common:actions.save")}
          disabled={Boolean(characterId) && !hasChanges}
          onPress={() => saveThen()}
          style={tw`min-w-24`}
        />
        <Button
          icon={MessageCircle}
          label={t("startChat")}
          isLoading={openNewChat.isPending}
          onPress={() => saveThen(openNewChat.run)}
          style={tw`flex-1`}
        />
      </ScreenFooter>
    </Screen>
  );
}
