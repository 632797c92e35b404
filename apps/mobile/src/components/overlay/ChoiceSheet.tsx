import type { ReactElement, ReactNode } from "react";
import type { IconComponent } from "../Icon";
import { SettingsGroup } from "../layout/SettingsGroup";
import { ChoiceItem } from "../layout/SettingsItem";
import { Sheet, type SheetProps } from "./Sheet";

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
}

interface ChoiceSheetProps<Value> extends SheetProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown below the choices. */
  children?: ReactNode;
}

/** Picks one value and closes. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactElement {
  const { choices, value: selectedValue, onChange, children, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {choices.map(({ value, ...choice }) => (
          <ChoiceItem
            key={String(value)}
            {...choice}
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onChange(value);
            }}
          />
        ))}
      </SettingsGroup>
      {children}
    </Sheet>
  );
}
