import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { SwitchItem } from "../layout/SettingsItem";
import { LongTextField, type LongTextFieldProps } from "./LongTextField";
import { NumberItem, type NumberItemProps } from "./NumberItem";
import { SelectItem, type SelectItemProps } from "./SelectItem";
import { TagListField, type TagListFieldProps } from "./TagListField";
import { TextField, type TextFieldProps } from "./TextField";

// Each field, bound to a react-hook-form value by `control` and `name`.

type Controlled<Values extends FieldValues, Props> = Omit<Props, "value" | "onChange" | "error"> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, TextFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

/** The value is untyped here because each field states the type that it takes. */
function useFieldBinding<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>
) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as never,
    onChange: field.onChange,
    error: fieldState.error?.message
  };
}

export function FormLongTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, LongTextFieldProps>): ReactElement {
  return <LongTextField {...props} {...useFieldBinding(control, name)} />;
}

export function FormTagListField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, TagListFieldProps>): ReactElement {
  return <TagListField {...props} {...useFieldBinding(control, name)} />;
}

export function FormNumberItem<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, NumberItemProps>): ReactElement {
  return <NumberItem {...props} {...useFieldBinding(control, name)} />;
}

export function FormSelectItem<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, SelectItemProps<unknown>>): ReactElement {
  const { value, onChange } = useFieldBinding(control, name);
  return <SelectItem<unknown> {...props} value={value} onChange={onChange} />;
}

export function FormSwitchItem<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, { title: string; subtitle?: string }>): ReactElement {
  const { value, onChange } = useFieldBinding(control, name);
  return <SwitchItem {...props} isOn={value} onChange={onChange} />;
}
