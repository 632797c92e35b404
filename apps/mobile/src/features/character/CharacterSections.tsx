import { estimateTokenCount } from "@inkfern/core/tokens";
import { truncateText } from "@inkfern/formats";
import BookOpen from "lucide-react-native/icons/book-open";
import Drama from "lucide-react-native/icons/drama";
import Feather from "lucide-react-native/icons/feather";
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote";
import Terminal from "lucide-react-native/icons/terminal";
import UserPen from "lucide-react-native/icons/user-pen";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSwitchItem, SettingsGroup, SettingsItem, Sheet } from "../../components";
import { useListItems } from "../../hooks";
import { useLibrary } from "../../session";
import { toPlainText } from "../chat";
import { LorebookLinksSheet } from "../lorebooks";
import type { CharacterFieldsProps } from "./characterForm";
import {
  CreditFields,
  GreetingFields,
  ProfileFields,
  PromptFields,
  TraitFields
} from "./fieldGroups";

const FIELD_GROUPS = {
  greetings: GreetingFields,
  traits: TraitFields,
  prompts: PromptFields,
  profile: ProfileFields,
  credits: CreditFields
};
const EXCERPT_LENGTH = 200;

export type SectionName = keyof typeof FIELD_GROUPS | "lorebooks";

interface CharacterSectionsProps extends CharacterFieldsProps {
  /** Undefined for a new character, whose profile fields are on the screen itself. */
  characterId: string | undefined;
  openSection: SectionName | undefined;
  onOpenSection: (section: SectionName | undefined) => void;
}

/** One row per group of fields; each opens a sheet. */
export function CharacterSections(props: CharacterSectionsProps): ReactElement {
  const { control, characterId, openSection, onOpenSection } = props;
  const { t } = useTranslation(["character", "common"]);
  const library = useLibrary();
  const { field: lorebookIds } = useController({ control, name: "lorebookIds" });
  const [firstMessage, alternateGreetings, creator] = useWatch({
    control,
    name: ["firstMessage", "alternateGreetings", "creator"]
  });
  const permanentTexts = useWatch({
    control,
    name: [
      "description",
      "personality",
      "scenario",
      "systemPrompt",
      "postHistory",
      "depthPrompt.text"
    ]
  });
  const tokenCount = estimateTokenCount(permanentTexts.join(""));
  const linkCount = useListItems(library.lorebooks.list).filter(({ id }) =>
    lorebookIds.value.includes(id)
  ).length;
  const scriptCount = useListItems(library.regexScripts.list).filter(
    ({ scope }) => scope.type === "character" && scope.ownerId === characterId
  ).length;
  const closeSection = (): void => onOpenSection(undefined);

  return (
    <>
      <SettingsGroup
        hint={
          tokenCount > 0
            ? t("permanentTokens", { tokens: t("common:tokens", { count: tokenCount }) })
            : undefined
        }
      >
        <SettingsItem
          icon={MessageSquareQuote}
          title={t("greetings.title")}
          subtitle={toPlainText(truncateText(firstMessage, EXCERPT_LENGTH))}
          subtitleLineCount={2}
          value={
            alternateGreetings.length > 0
              ? t("greetings.more", { count: alternateGreetings.length })
              : undefined
          }
          onPress={() => onOpenSection("greetings")}
        />
        <SettingsItem
          icon={Drama}
          title={t("traits.title")}
          onPress={() => onOpenSection("traits")}
        />
        <SettingsItem
          icon={BookOpen}
          title={t("lorebooks")}
          value={linkCount > 0 ? String(linkCount) : undefined}
          onPress={() => onOpenSection("lorebooks")}
        />
        <SettingsItem
          icon={Terminal}
          title={t("prompts.title")}
          onPress={() => onOpenSection("prompts")}
        />
        {characterId !== undefined && (
          <SettingsItem
            icon={UserPen}
            title={t("profile.title")}
            onPress={() => onOpenSection("profile")}
          />
        )}
        <SettingsItem
          icon={Feather}
          title={t("credits.title")}
          value={creator}
          onPress={() => onOpenSection("credits")}
        />
        {scriptCount > 0 && (
          <FormSwitchItem
            control={control}
            name="allowsScopedScripts"
            title={t("scripts.title")}
            subtitle={t("scripts.count", { count: scriptCount })}
          />
        )}
      </SettingsGroup>
      {Object.entries(FIELD_GROUPS).map(([name, Fields]) => (
        <Sheet
          key={name}
          title={t(`${name as keyof typeof FIELD_GROUPS}.title`)}
          isOpen={openSection === name}
          onClose={closeSection}
        >
          <Fields control={control} />
        </Sheet>
      ))}
      <LorebookLinksSheet
        isOpen={openSection === "lorebooks"}
        onClose={closeSection}
        value={lorebookIds.value}
        onChange={lorebookIds.onChange}
      />
    </>
  );
}
