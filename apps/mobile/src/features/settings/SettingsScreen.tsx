import LogOut from "lucide-react-native/icons/log-out";
import Shield from "lucide-react-native/icons/shield";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import packageJson from "../../../package.json";
import {
  requestConfirmation,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SelectItem,
  SettingsGroup,
  SettingsItem,
  showErrorToast,
  Text
} from "../../components";
import { useAction } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useSessionStore } from "../../session";
import { useTheme } from "../../styles/theme";
import { APPEARANCES, useAppearance } from "../../styles/ThemeProvider";
import { ExportAllItem } from "../import";
import { CloudSyncItem } from "../sync";
import { AccountCard } from "./AccountCard";
import { RoleplayGroup } from "./RoleplayGroup";

function AppearanceItem(): ReactElement {
  const { t } = useTranslation("settings");
  const { appearance, saveAppearance } = useAppearance();
  return (
    <SelectItem
      icon={SunMoon}
      title={t("appearance.title")}
      choices={APPEARANCES.map(value => ({ value, title: t(`appearance.${value}`) }))}
      value={appearance}
      onChange={value => void saveAppearance(value).catch(showErrorToast)}
    />
  );
}

function SignOutItem(): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const signOut = useAction(useSessionStore().getState().signOut);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("signOut.title"),
      message: t("signOut.message"),
      confirmLabel: t("signOut.action")
    });
    if (isConfirmed) signOut.run();
  }

  return (
    <SettingsItem
      icon={LogOut}
      title={t("signOut.action")}
      indicator={signOut.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={confirmSignOut}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const { tw } = useTheme();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScrollView>
        <AccountCard />
        <RoleplayGroup />
        <SettingsGroup label={t("yourData")}>
          <CloudSyncItem />
          <ExportAllItem />
          <SettingsItem
            icon={Shield}
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </SettingsGroup>
        <SettingsGroup label={t("appAndAccount")}>
          <AppearanceItem />
          <SignOutItem />
          <SettingsItem
            icon={Trash}
            tone="danger"
            title={t("deletion.title")}
            titleColor="danger"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </SettingsGroup>
        <View style={tw`gap-1`}>
          <Text variant="caption" color="textMuted" style={tw`text-center`}>
            {t("nonAffiliation")}
          </Text>
          <Text variant="caption" color="textMuted" style={tw`text-center`}>
            {t("version", { version: packageJson.version })}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
