import type { PromptBlock } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import {
  Button,
  LongTextField,
  NumberItem,
  SettingsGroup,
  SwitchItem,
  TextField
} from "../../components";
import {
  ChipSelect,
  countSchema,
  orderSchema,
  useRoleChoices,
  useTriggerChoices
} from "../../components/library";

const DEFAULT_INJECTION = { depth: 4, order: 100 };

interface ValidatedNumberItemProps {
  title: string;
  subtitle: string;
  schema: z.ZodNumber;
  initialValue: number;
  /** Called only with a value that `schema` accepts. */
  onChange: (value: number) => void;
}

function ValidatedNumberItem({
  schema,
  initialValue,
  onChange,
  ...rowProps
}: ValidatedNumberItemProps): ReactElement {
  const [input, setInput] = useState<{ value: number | null; error?: string }>({
    value: initialValue
  });
  return (
    <NumberItem
      {...rowProps}
      {...input}
      allowsNegative={schema.safeParse(-1).success}
      onChange={value => {
        const result = schema.safeParse(value);
        setInput({ value, error: result.error?.issues[0]?.message });
        if (result.success) onChange(result.data);
      }}
    />
  );
}

interface PromptBlockFormProps {
  initialBlock: PromptBlock;
  /** Whether a card's own text can replace the block's. */
  canBeOverridden: boolean;
  /** Called on every edit, so closing the sheet loses nothing. */
  onChange: (changes: Partial<PromptBlock>) => void;
  onDone: () => void;
}

export function PromptBlockForm(props: PromptBlockFormProps): ReactElement {
  const { t } = useTranslation(["presets", "editing", "common"]);
  const [block, setBlock] = useState(props.initialBlock);
  const { injection } = block;

  function updateBlock(changes: Partial<PromptBlock>): void {
    setBlock({ ...block, ...changes });
    props.onChange(changes);
  }

  return (
    <>
      <TextField
        label={t("editing:name")}
        value={block.name}
        onChangeText={name => updateBlock({ name })}
      />
      <LongTextField
        label={t("blocks.content")}
        placeholder={t("blocks.contentPlaceholder")}
        value={block.content}
        onChange={content => updateBlock({ content })}
      />
      <ChipSelect
        role="radio"
        label={t("editing:role")}
        choices={useRoleChoices()}
        value={[block.role]}
        onChange={([role = block.role]) => updateBlock({ role })}
      />
      <SettingsGroup>
        {props.canBeOverridden && (
          <SwitchItem
            title={t("blocks.forbidOverrides")}
            isOn={block.forbidOverrides}
            onChange={forbidOverrides => updateBlock({ forbidOverrides })}
          />
        )}
        <SwitchItem
          title={t("blocks.isInjected")}
          isOn={injection !== null}
          onChange={isOn => updateBlock({ injection: isOn ? DEFAULT_INJECTION : null })}
        />
        {injection && (
          <ValidatedNumberItem
            title={t("editing:depth")}
            subtitle={t("editing:depthHint")}
            schema={countSchema}
            initialValue={injection.depth}
            onChange={depth => updateBlock({ injection: { ...injection, depth } })}
          />
        )}
        {injection && (
          <ValidatedNumberItem
            title={t("blocks.order")}
            subtitle={t("blocks.orderHint")}
            schema={orderSchema}
            initialValue={injection.order}
            onChange={order => updateBlock({ injection: { ...injection, order } })}
          />
        )}
      </SettingsGroup>
      <ChipSelect
        label={t("editing:triggers.title")}
        hint={t("editing:triggers.hint")}
        choices={useTriggerChoices()}
        value={block.triggers}
        onChange={triggers => updateBlock({ triggers })}
      />
      <Button label={t("common:actions.done")} onPress={props.onDone} />
    </>
  );
}
