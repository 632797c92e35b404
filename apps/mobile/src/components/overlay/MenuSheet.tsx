import type { ReactElement } from "react";
import { showErrorToast } from "../feedback/toast";
import type { IconComponent } from "../Icon";
import { SettingsGroup } from "../layout/SettingsGroup";
import { SettingsItem } from "../layout/SettingsItem";
import { Sheet, type SheetProps } from "./Sheet";

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  /** A rejected promise is shown as a toast. */
  onPress: () => unknown;
}

interface MenuSheetProps extends SheetProps {
  subtitle?: string;
  /** A `false` item is left out. */
  actions: readonly (MenuAction | false)[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions
          .filter(action => action !== false)
          .map(({ isDestructive, onPress, ...row }) => (
            <SettingsItem
              key={row.title}
              {...row}
              tone={isDestructive ? "danger" : "accent"}
              titleColor={isDestructive ? "danger" : "text"}
              indicator={null}
              onPress={() => {
                sheetProps.onClose();
                Promise.resolve(onPress()).catch(showErrorToast);
              }}
            />
          ))}
      </SettingsGroup>
    </Sheet>
  );
}
