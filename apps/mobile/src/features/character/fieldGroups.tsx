import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  FormLongTextField,
  FormNumberItem,
  FormSelectItem,
  FormTagListField,
  FormTextField,
  IconButton,
  LongTextField,
  requestConfirmation,
  SettingsGroup
} from "../../components";
import { useRoleChoices } from "../../components/library";
import { useTheme } from "../../styles/theme";
import { AvatarField } from "./AvatarField";
import type { CharacterFieldsProps } from "./characterForm";

export function ProfileFields({ control }: CharacterFieldsProps): ReactElement {
  const { t } = useTranslation("character", { keyPrefix: "profile" });
  const name = useWatch({ control, name: "name" });
  const { field: avatar } = useController({ control, name: "avatarId" });
  return (
    <>
      <AvatarField name={name} avatarId={avatar.value} onChange={avatar.onChange} />
      <FormTextField
        control={control}
        name="name"
        label={t("name")}
        placeholder={t("namePlaceholder")}
        autoCapitalize="words"
      />
      <FormTagListField
        control={control}
        name="tags"
        label={t("tags")}
        placeholder={t("tagsPlaceholder")}
      />
    </>
  );
}

export function GreetingFields({ control }: CharacterFieldsProps): ReactElement {
  const { t } = useTranslation("character", { keyPrefix: "greetings" });
  const { tw } = useTheme();
  const { field } = useController({ control, name: "alternateGreetings" });
  const greetings = field.value;

  async function removeGreeting(index: number): Promise<void> {
    const number = index + 1;
    const isConfirmed =
      greetings[index] === "" ||
      (await requestConfirmation({
        title: t("removeTitle", { number }),
        message: t("removeMessage"),
        confirmLabel: t("remove", { number }),
        isDestructive: true
      }));
    if (isConfirmed) field.onChange(greetings.filter((_, otherIndex) => otherIndex !== index));
  }

  return (
    <>
      <FormLongTextField
        control={control}
        name="firstMessage"
        label={t("title")}
        hint={t("hint")}
        placeholder={t("placeholder")}
        previewLineCount={6}
      />
      {greetings.map((greeting, index) => (
        <View key={index} style={tw`flex-row items-start`}>
          <View style={tw`flex-1`}>
            <LongTextField
              label={t("alternate", { number: index + 1 })}
              placeholder={t("placeholder")}
              value={greeting}
              previewLineCount={3}
              onChange={text =>
                field.onChange(
                  greetings.map((other, otherIndex) => (otherIndex === index ? text : other))
                )
              }
            />
          </View>
          <IconButton
            icon={Trash}
            iconSize={18}
            variant="muted"
            label={t("remove", { number: index + 1 })}
            onPress={() => void removeGreeting(index)}
            style={tw`-mr-2 mt-7`}
          />
        </View>
      ))}
      <Button
        variant="soft"
        icon={Plus}
        label={t("add")}
        onPress={() => field.onChange([...greetings, ""])}
      />
    </>
  );
}

export function TraitFields({ control }: CharacterFieldsProps): ReactElement {
  const { t } = useTranslation("character", { keyPrefix: "traits" });
  return (
    <>
      <FormLongTextField
        control={control}
        name="personality"
        label={t("personality")}
        placeholder={t("personalityPlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="scenario"
        label={t("scenario")}
        placeholder={t("scenarioPlaceholder")}
      />
    </>
  );
}

export function PromptFields({ control }: CharacterFieldsProps): ReactElement {
  const { t } = useTranslation("character", { keyPrefix: "prompts" });
  const roleChoices = useRoleChoices();
  return (
    <>
      <FormLongTextField
        control={control}
        name="exampleMessages"
        label={t("examples")}
        placeholder={t("examplesPlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="systemPrompt"
        label={t("system")}
        placeholder={t("systemPlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="postHistory"
        label={t("postHistory")}
        placeholder={t("postHistoryPlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="depthPrompt.text"
        label={t("note")}
        placeholder={t("notePlaceholder")}
      />
      <SettingsGroup>
        <FormNumberItem
          control={control}
          name="depthPrompt.depth"
          title={t("noteDepth")}
          subtitle={t("noteDepthHint")}
        />
        <FormSelectItem
          control={control}
          name="depthPrompt.role"
          title={t("noteRole")}
          choices={roleChoices}
        />
      </SettingsGroup>
    </>
  );
}

export function CreditFields({ control }: CharacterFieldsProps): ReactElement {
  const { t } = useTranslation("character", { keyPrefix: "credits" });
  return (
    <>
      <FormLongTextField
        control={control}
        name="creatorNotes"
        label={t("notes")}
        hint={t("hint")}
        placeholder={t("notesPlaceholder")}
        previewLineCount={8}
      />
      <FormTextField control={control} name="creator" label={t("creator")} />
      <FormTextField control={control} name="characterVersion" label={t("version")} />
    </>
  );
}
