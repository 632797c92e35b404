import { createLorebookDraft, PRESET_RANGES, type Lorebook } from "@inkfern/formats";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  createIntegerSchema,
  Disclosure,
  FormNumberItem,
  FormSelectItem,
  FormSwitchItem,
  FormTextField,
  SettingsGroup
} from "../../components";
import {
  countSchema,
  EditorFrame,
  EntityLoader,
  useEditor,
  useUniqueNameSchema
} from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useInheritChoices } from "./inheritChoices";

const tokenBudgetSchema = createIntegerSchema({ min: 1, max: PRESET_RANGES.contextSize.max });

type SettingsProps = Pick<ScreenProps<"LorebookSettings">, "navigation"> & { lorebook?: Lorebook };

function LorebookSettings({ lorebook, navigation }: SettingsProps): ReactElement {
  const { t } = useTranslation(["lorebooks", "editing"]);
  const { lorebooks } = useLibrary();
  const { name, isGlobal, scanDepth, tokenBudget, recursiveScanning } =
    lorebook ?? createLorebookDraft();
  const editor = useEditor({
    initialValues: { name, isGlobal, scanDepth, tokenBudget, recursiveScanning },
    isNew: !lorebook,
    schemas: {
      name: useUniqueNameSchema(lorebooks.list, lorebook?.id),
      scanDepth: countSchema.nullable(),
      tokenBudget: tokenBudgetSchema.nullable()
    },
    save: changes =>
      lorebook
        ? lorebooks.update(lorebook.id, changes)
        : lorebooks.create(createLorebookDraft(changes)),
    leave: saved =>
      saved && !lorebook
        ? navigation.replace("Lorebook", { lorebookId: saved.id })
        : navigation.goBack()
  });
  const { control } = editor;
  return (
    <EditorFrame title={t(lorebook ? "settings.title" : "list.create")} editor={editor}>
      <FormTextField
        control={control}
        name="name"
        label={t("editing:name")}
        placeholder={t("settings.namePlaceholder")}
      />
      <SettingsGroup>
        <FormSwitchItem
          control={control}
          name="isGlobal"
          title={t("settings.isGlobal")}
          subtitle={t("settings.isGlobalHint")}
        />
      </SettingsGroup>
      <Disclosure
        subtitle={t("settings.advancedHint")}
        isForcedOpen={editor.hasError(["scanDepth", "tokenBudget"])}
      >
        <SettingsGroup>
          <FormNumberItem
            control={control}
            name="scanDepth"
            title={t("settings.scanDepth")}
            subtitle={t("settings.scanDepthHint")}
            placeholder={t("settings.scanDepthPlaceholder")}
          />
          <FormNumberItem
            control={control}
            name="tokenBudget"
            title={t("settings.tokenBudget")}
            subtitle={t("settings.tokenBudgetHint")}
            placeholder={t("settings.tokenBudgetPlaceholder")}
          />
          <FormSelectItem
            control={control}
            name="recursiveScanning"
            title={t("settings.recursiveScanning")}
            choices={useInheritChoices()}
          />
        </SettingsGroup>
      </Disclosure>
    </EditorFrame>
  );
}

export function LorebookSettingsScreen({
  navigation,
  route
}: ScreenProps<"LorebookSettings">): ReactElement {
  const { t } = useTranslation("lorebooks");
  return (
    <EntityLoader
      repository={useLibrary().lorebooks}
      id={route.params?.lorebookId}
      title={t("settings.title")}
    >
      {lorebook => <LorebookSettings lorebook={lorebook} navigation={navigation} />}
    </EntityLoader>
  );
}
