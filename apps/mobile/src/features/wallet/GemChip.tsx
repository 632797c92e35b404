import { useNavigation } from "@react-navigation/native";
import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components";
import { getLoadedValue } from "../../hooks";
import { formatNumber } from "../../i18n/formatting";
import { getBalance, useWallet } from "./walletStore";

/** The balance; it opens Wallet & Pro. */
export function GemChip(): ReactElement {
  const { t } = useTranslation("wallet");
  const navigation = useNavigation();
  const wallet = getLoadedValue(useWallet());
  return (
    <Button
      size="chip"
      variant="gem"
      icon={Gem}
      label={wallet ? formatNumber(getBalance(wallet)) : "–"}
      aria-label={wallet ? t("chipLabel", { count: getBalance(wallet) }) : t("title")}
      onPress={() => navigation.navigate("Wallet")}
    />
  );
}
