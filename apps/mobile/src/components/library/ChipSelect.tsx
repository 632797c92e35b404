import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { Section } from "../layout/SettingsGroup";
import type { Choice } from "../overlay/ChoiceSheet";

interface ChipSelectProps<Value> {
  label: string;
  hint?: string;
  choices: readonly Choice<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  role?: "checkbox" | "radio";
}

export function ChipSelect<Value extends string>(props: ChipSelectProps<Value>): ReactElement {
  const { label, hint, choices, value: selectedValues, onChange, role = "checkbox" } = props;
  const { tw } = useTheme();

  function toggleValue(value: Value): void {
    if (role === "radio") onChange([value]);
    else if (selectedValues.includes(value))
      onChange(selectedValues.filter(other => other !== value));
    else onChange([...selectedValues, value]);
  }

  return (
    <Section label={label} hint={hint}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {choices.map(({ value, title }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Button
              key={value}
              role={role}
              aria-checked={isSelected}
              size="compact"
              variant={isSelected ? "soft" : "surface"}
              icon={isSelected ? Check : undefined}
              label={title}
              onPress={() => toggleValue(value)}
            />
          );
        })}
      </View>
    </Section>
  );
}

type FormChipSelectProps<Values extends FieldValues> = Pick<
  ChipSelectProps<string>,
  "label" | "hint" | "choices"
> & { control: Control<Values>; name: FieldPath<Values> };

export function FormChipSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormChipSelectProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <ChipSelect {...props} value={field.value} onChange={field.onChange} />;
}
