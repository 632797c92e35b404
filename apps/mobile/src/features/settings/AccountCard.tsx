import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, Icon, Text, Touchable } from "../../components";
import { getLoadedValue } from "../../hooks";
import { useAccount } from "../../session";
import { useTheme } from "../../styles/theme";
import { describePlan, GemBadge, getBalance, useWallet } from "../wallet";
import { useDefaultPersona } from "./useDefaultPersona";

export function AccountCard(): ReactElement {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  const navigation = useNavigation();
  const email = useAccount()?.email ?? "";
  const persona = useDefaultPersona();
  const wallet = getLoadedValue(useWallet());
  return (
    <Touchable
      feedback="tint"
      onPress={() => navigation.navigate("Wallet")}
      style={tw`flex-row items-center gap-3 rounded-group bg-surface px-3.5 py-3`}
    >
      <Avatar name={persona?.name ?? email} avatarId={persona?.avatarId} size={48} />
      <View style={tw`flex-1`}>
        <Text numberOfLines={1} ellipsizeMode="middle" style={tw`font-bold`}>
          {email}
        </Text>
        <Text variant="caption" color="textMuted">
          {wallet ? describePlan(wallet) : t("title")}
        </Text>
      </View>
      {wallet && (
        <GemBadge
          gemCount={getBalance(wallet)}
          label={t("chipLabel", { count: getBalance(wallet) })}
        />
      )}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
