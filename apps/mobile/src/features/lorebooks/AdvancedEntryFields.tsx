import type { LoreEntry } from "@inkfern/formats";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  createIntegerSchema,
  FormNumberItem,
  FormSelectItem,
  FormSwitchItem,
  FormTextField,
  SettingsGroup
} from "../../components";
import {
  countSchema,
  createChoices,
  FormChipSelect,
  useTriggerChoices
} from "../../components/library";
import { useInheritChoices } from "./inheritChoices";

export const advancedSchemas = {
  scanDepth: countSchema.nullable(),
  probability: createIntegerSchema({ min: 0, max: 100 }),
  sticky: countSchema,
  cooldown: countSchema,
  delay: countSchema,
  delayUntilRecursion: countSchema,
  groupWeight: countSchema
};

export const ADVANCED_FIELD_NAMES = Object.keys(advancedSchemas) as (keyof LoreEntry)[];

export function AdvancedEntryFields({ control }: { control: Control<LoreEntry> }): ReactElement {
  const { t } = useTranslation("lorebooks", { keyPrefix: "entry" });
  const { t: tEditing } = useTranslation("editing");
  const inheritChoices = useInheritChoices();
  return (
    <>
      <SettingsGroup label={t("matching")}>
        <FormNumberItem
          control={control}
          name="scanDepth"
          title={t("scanDepth")}
          subtitle={t("scanDepthHint")}
          placeholder={t("scanDepthPlaceholder")}
        />
        <FormSelectItem
          control={control}
          name="caseSensitive"
          title={t("caseSensitive")}
          choices={inheritChoices}
        />
        <FormSelectItem
          control={control}
          name="matchWholeWords"
          title={t("matchWholeWords")}
          choices={inheritChoices}
        />
      </SettingsGroup>
      <FormChipSelect
        control={control}
        name="scanSources"
        label={t("scanSources")}
        choices={createChoices(t("sources", { returnObjects: true }))}
      />
      <SettingsGroup label={t("timing")} hint={t("timingHint")}>
        <FormSwitchItem control={control} name="useProbability" title={t("useProbability")} />
        <FormNumberItem control={control} name="probability" title={t("probability")} />
        {(["sticky", "cooldown", "delay"] as const).map(name => (
          <FormNumberItem
            key={name}
            control={control}
            name={name}
            title={t(name)}
            subtitle={t(`${name}Hint`)}
          />
        ))}
        <FormSwitchItem control={control} name="ignoreBudget" title={t("ignoreBudget")} />
      </SettingsGroup>
      <SettingsGroup label={t("recursion")} hint={t("recursionHint")}>
        <FormSwitchItem control={control} name="excludeRecursion" title={t("excludeRecursion")} />
        <FormSwitchItem control={control} name="preventRecursion" title={t("preventRecursion")} />
        <FormNumberItem
          control={control}
          name="delayUntilRecursion"
          title={t("delayUntilRecursion")}
          subtitle={t("delayUntilRecursionHint")}
        />
      </SettingsGroup>
      <FormTextField
        control={control}
        name="group"
        autoCapitalize="none"
        label={t("group")}
        hint={t("groupHint")}
        placeholder={t("groupPlaceholder")}
      />
      <SettingsGroup>
        <FormSwitchItem
          control={control}
          name="groupOverride"
          title={t("groupOverride")}
          subtitle={t("groupOverrideHint")}
        />
        <FormNumberItem control={control} name="groupWeight" title={t("groupWeight")} />
        <FormSelectItem
          control={control}
          name="useGroupScoring"
          title={t("useGroupScoring")}
          choices={inheritChoices}
        />
      </SettingsGroup>
      <FormChipSelect
        control={control}
        name="triggers"
        label={tEditing("triggers.title")}
        hint={tEditing("triggers.hint")}
        choices={useTriggerChoices()}
      />
    </>
  );
}
