import { useState, type ReactElement } from "react";
import type { IconComponent } from "../Icon";
import { SettingsItem } from "../layout/SettingsItem";
import { ChoiceSheet, type Choice } from "../overlay/ChoiceSheet";

export interface SelectItemProps<Value> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of a `SettingsGroup` that shows its value and opens a sheet of choices. */
export function SelectItem<Value>(props: SelectItemProps<Value>): ReactElement {
  const { choices, value, onChange, ...rowProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsItem
        {...rowProps}
        value={choices.find(choice => choice.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={props.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        choices={choices}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
