import { selectScopeScripts } from "@inkfern/core/editing";
import { createPresetDraft, PRESET_RANGES, type Preset } from "@inkfern/formats";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  createIntegerSchema,
  Disclosure,
  FormLongTextField,
  FormNumberItem,
  FormSwitchItem,
  FormTextField,
  SettingsGroup
} from "../../components";
import {
  EditorFrame,
  EntityLoader,
  FormOverrideSwitch,
  useEditor,
  useUniqueNameSchema
} from "../../components/library";
import { useListItems } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { BUILT_IN_PRESET_ID } from "./builtInPreset";
import { BuiltInPresetView } from "./BuiltInPresetView";
import type { PresetValues } from "./presetValues";
import { PromptBlockList } from "./PromptBlockList";
import { SamplerSlider } from "./SamplerSlider";
import { useActivePresetId, usePresetActions } from "./usePresetActions";

const SIZE_SCHEMAS = {
  maxTokens: createIntegerSchema(PRESET_RANGES.maxTokens),
  contextSize: createIntegerSchema(PRESET_RANGES.contextSize)
};

const ADVANCED_TEXT_NAMES = [
  "worldInfoFormat",
  "scenarioFormat",
  "personalityFormat",
  "newChatPrompt",
  "newExampleChatPrompt",
  "continueNudgePrompt",
  "sendIfEmpty"
] as const;

function PresetEditor({ preset }: { preset?: Preset }): ReactElement {
  const { t } = useTranslation(["presets", "editing"]);
  const { presets, preferences, regexScripts } = useLibrary();
  const getActions = usePresetActions();
  const activePresetId = useActivePresetId();
  const scripts = useListItems(regexScripts.list);
  const scriptCount = preset
    ? selectScopeScripts(scripts, { type: "preset", ownerId: preset.id }).length
    : 0;

  async function savePreset({ isActive, ...changes }: Partial<PresetValues>): Promise<void> {
    const saved = await (preset
      ? presets.update(preset.id, changes)
      : presets.create(createPresetDraft(changes)));
    if (saved && isActive !== undefined)
      await preferences.set("activePresetId", isActive ? saved.id : null);
  }

  const editor = useEditor<PresetValues>({
    initialValues: { ...(preset ?? createPresetDraft()), isActive: null },
    isNew: !preset,
    schemas: { name: useUniqueNameSchema(presets.list, preset?.id), ...SIZE_SCHEMAS },
    save: savePreset
  });
  const { control } = editor;
  return (
    <EditorFrame
      title={preset?.name ?? t("list.create")}
      editor={editor}
      actions={preset && getActions(preset)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("editing:name")}
        placeholder={t("editor.namePlaceholder")}
      />
      <SettingsGroup>
        <FormOverrideSwitch
          control={control}
          name="isActive"
          storedValue={preset?.id === activePresetId}
          title={t("active")}
          subtitle={t("activeHint")}
        />
        {scriptCount > 0 && (
          <FormSwitchItem
            control={control}
            name="allowsScopedScripts"
            title={t("editor.allowsScripts")}
            subtitle={t("editor.scriptCount", { count: scriptCount })}
          />
        )}
      </SettingsGroup>
      <SettingsGroup label={t("editor.samplers")}>
        <SamplerSlider control={control} name="temperature" />
        <SamplerSlider control={control} name="topP" />
      </SettingsGroup>
      <SettingsGroup label={t("editor.sizes")} hint={t("editor.sizesHint")}>
        {(["maxTokens", "contextSize"] as const).map(name => (
          <FormNumberItem
            key={name}
            control={control}
            name={name}
            title={t(`editor.${name}`)}
            subtitle={t(`editor.${name}Hint`)}
          />
        ))}
      </SettingsGroup>
      {(["promptTemplate", "postHistory"] as const).map(name => (
        <FormLongTextField
          key={name}
          control={control}
          name={name}
          label={t(`editor.${name}`)}
          placeholder={t(`editor.${name}Placeholder`)}
        />
      ))}
      <PromptBlockList control={control} />
      <Disclosure subtitle={t("editor.advancedHint")}>
        <SettingsGroup>
          <FormSwitchItem
            control={control}
            name="prefixesNames"
            title={t("editor.prefixesNames")}
            subtitle={t("editor.prefixesNamesHint")}
          />
        </SettingsGroup>
        {ADVANCED_TEXT_NAMES.map(name => (
          <FormLongTextField
            key={name}
            control={control}
            name={name}
            previewLineCount={2}
            label={t(`editor.texts.${name}`)}
            placeholder={t("editor.unused")}
          />
        ))}
      </Disclosure>
    </EditorFrame>
  );
}

export function PresetScreen({ navigation, route }: ScreenProps<"Preset">): ReactElement {
  const { t } = useTranslation("presets");
  const { presets } = useLibrary();
  const presetId = route.params?.presetId;
  if (presetId === BUILT_IN_PRESET_ID) return <BuiltInPresetView navigation={navigation} />;
  return (
    <EntityLoader repository={presets} id={presetId} title={t("list.title")}>
      {preset => <PresetEditor preset={preset} />}
    </EntityLoader>
  );
}
