import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { startTransition, useOptimistic, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../session";
import { IconButton } from "../Button";
import { showErrorToast } from "../feedback/toast";
import { Switch } from "../form/Switch";
import { SettingsItem } from "../layout/SettingsItem";

interface StoredSwitchProps {
  label: string;
  isOn: boolean;
  save: (isOn: boolean) => Promise<unknown>;
}

export interface RowContent extends Pick<
  ComponentProps<typeof SettingsItem>,
  "title" | "badge" | "subtitle" | "subtitleColor" | "subtitleLineCount" | "icon" | "leading"
> {
  onPress: () => void;
  toggle?: StoredSwitchProps;
}

/** Moves at once, and moves back when `save` fails. */
function StoredSwitch({ label, isOn, save }: StoredSwitchProps): ReactElement {
  const { haptics } = useServices();
  const [isShownOn, showValue] = useOptimistic(isOn);

  function changeValue(value: boolean): void {
    haptics.trigger("selection");
    startTransition(async () => {
      showValue(value);
      await save(value).catch(showErrorToast);
    });
  }

  return <Switch label={label} isOn={isShownOn} onChange={changeValue} />;
}

/** A row that opens its entity, with a menu button and an optional switch. */
export function EntityRow(props: RowContent & { onOpenMenu: () => void }): ReactElement {
  const { toggle, onOpenMenu, ...rowProps } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <SettingsItem
      subtitleLineCount={2}
      {...rowProps}
      onLongPress={() => {
        haptics.trigger("impact");
        onOpenMenu();
      }}
      accessory={
        <>
          {/* The key keeps a recycled row from animating to another entity's value. */}
          {toggle && <StoredSwitch key={toggle.label} {...toggle} />}
          <IconButton
            icon={EllipsisVertical}
            iconSize={20}
            variant="muted"
            label={t("actions.moreFor", { name: rowProps.title })}
            onPress={onOpenMenu}
            style={{ marginHorizontal: -4 }}
          />
        </>
      }
    />
  );
}
