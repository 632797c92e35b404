import type { QuickReply } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, SettingsGroup, SwitchItem, TextField } from "../../components";
import { useTheme } from "../../styles/theme";
import { describeUnsupportedCommand } from "./describeItem";

interface QuickReplyFormProps {
  initialItem: QuickReply;
  disableSend: boolean;
  /** Called on every edit, so closing the sheet loses nothing. */
  onChange: (item: QuickReply) => void;
  onDone: () => void;
}

export function QuickReplyForm({
  initialItem,
  disableSend,
  onChange,
  onDone
}: QuickReplyFormProps): ReactElement {
  const { t } = useTranslation(["quickReplies", "common"]);
  const { tw } = useTheme();
  const [item, setItem] = useState(initialItem);

  function updateItem(changes: Partial<QuickReply>): void {
    const updated = { ...item, ...changes };
    setItem(updated);
    onChange(updated);
  }

  return (
    <>
      <TextField
        label={t("item.label")}
        placeholder={t("item.labelPlaceholder")}
        value={item.label}
        onChangeText={label => updateItem({ label })}
      />
      <TextField
        multiline
        label={t("item.message")}
        placeholder={t("item.messagePlaceholder")}
        error={describeUnsupportedCommand(item, disableSend)}
        value={item.message}
        onChangeText={message => updateItem({ message })}
        style={tw`max-h-44`}
      />
      <SettingsGroup>
        <SwitchItem
          title={t("item.hide")}
          isOn={item.hidden}
          onChange={hidden => updateItem({ hidden })}
        />
      </SettingsGroup>
      <Button label={t("common:actions.done")} onPress={onDone} />
    </>
  );
}
