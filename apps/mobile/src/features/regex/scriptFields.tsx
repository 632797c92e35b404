import type { Draft, RegexPlacement, RegexScript } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormNumberItem,
  FormSelectItem,
  FormSwitchItem,
  SelectItem,
  SettingsGroup,
  SwitchItem
} from "../../components";
import { createChoices } from "../../components/library";
import { CodeField } from "./CodeField";

export interface ScriptFieldsProps {
  control: Control<Draft<RegexScript>>;
}

const MODES = [
  { name: "stored", displayOnly: false, promptOnly: false },
  { name: "display", displayOnly: true, promptOnly: false },
  { name: "prompt", displayOnly: false, promptOnly: true },
  { name: "displayAndPrompt", displayOnly: true, promptOnly: true }
] as const;

interface PlacementGroupProps extends ScriptFieldsProps {
  label: string;
  hint?: string;
  placements: readonly RegexPlacement[];
}

export function PlacementGroup({
  control,
  placements,
  ...groupProps
}: PlacementGroupProps): ReactElement {
  const { t } = useTranslation("regex");
  const { field } = useController({ control, name: "placement" });
  return (
    <SettingsGroup {...groupProps}>
      {placements.map(placement => (
        <SwitchItem
          key={placement}
          title={t(`editor.placements.${placement}`)}
          isOn={field.value.includes(placement)}
          onChange={isOn =>
            field.onChange(
              isOn ? [...field.value, placement] : field.value.filter(other => other !== placement)
            )
          }
        />
      ))}
    </SettingsGroup>
  );
}

export function EffectGroup({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "editor" });
  const { field: displayOnly } = useController({ control, name: "displayOnly" });
  const { field: promptOnly } = useController({ control, name: "promptOnly" });
  const { field: disabled } = useController({ control, name: "disabled" });
  const { name: modeName } =
    MODES.find(
      mode => mode.displayOnly === displayOnly.value && mode.promptOnly === promptOnly.value
    ) ?? MODES[0];
  return (
    <SettingsGroup hint={t(`modeHints.${modeName}`)}>
      <SwitchItem
        title={t("enabled")}
        isOn={!disabled.value}
        onChange={isOn => disabled.onChange(!isOn)}
      />
      <SelectItem
        title={t("mode")}
        choices={MODES.map(({ name }) => ({
          value: name,
          title: t(`modes.${name}`),
          subtitle: t(`modeHints.${name}`)
        }))}
        value={modeName}
        onChange={name => {
          const mode = MODES.find(candidate => candidate.name === name) ?? MODES[0];
          displayOnly.onChange(mode.displayOnly);
          promptOnly.onChange(mode.promptOnly);
        }}
      />
    </SettingsGroup>
  );
}

/** One string per line, because a trim string can contain commas and edge whitespace. */
function TrimStringsField({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "editor" });
  const { field } = useController({ control, name: "trimStrings" });
  const [text, setText] = useState(field.value.join("\n"));
  return (
    <CodeField
      label={t("trimStrings")}
      hint={t("trimHint")}
      placeholder={t("trimPlaceholder")}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        field.onChange(nextText.split("\n").filter(Boolean));
      }}
    />
  );
}

export function AdvancedScriptFields({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "editor" });
  const macroChoices = createChoices<RegexScript["patternMacros"]>(
    t("macroModes", { returnObjects: true })
  );
  return (
    <>
      <PlacementGroup
        control={control}
        label={t("otherPlacements")}
        hint={t("loreHint")}
        placements={["reasoning", "lore", "command"]}
      />
      <SettingsGroup label={t("depth")} hint={t("depthHint")}>
        {(["minDepth", "maxDepth"] as const).map(name => (
          <FormNumberItem
            key={name}
            control={control}
            name={name}
            title={t(name)}
            placeholder={t("noLimit")}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup>
        <FormSwitchItem control={control} name="runOnEdit" title={t("runOnEdit")} />
        <FormSelectItem
          control={control}
          name="patternMacros"
          title={t("patternMacros")}
          choices={macroChoices}
        />
      </SettingsGroup>
      <TrimStringsField control={control} />
    </>
  );
}
