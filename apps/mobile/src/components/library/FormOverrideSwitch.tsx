import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { SwitchItem } from "../layout/SettingsItem";

interface FormOverrideSwitchProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean | null>;
  /** Shown while the form's value is null. */
  storedValue: boolean;
  title: string;
  subtitle: string;
}

/** A switch for a value that is stored outside the edited entity, such as a preference. */
export function FormOverrideSwitch<Values extends FieldValues>(
  props: FormOverrideSwitchProps<Values>
): ReactElement {
  const { control, name, storedValue, ...rowProps } = props;
  const { field } = useController({ control, name });
  return (
    <SwitchItem
      {...rowProps}
      isOn={field.value ?? storedValue}
      onChange={isOn => field.onChange(isOn === storedValue ? null : isOn)}
    />
  );
}
