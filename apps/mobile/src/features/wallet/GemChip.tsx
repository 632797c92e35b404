import { useNavigation } from "@react-navigation/native";
import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components";
import { getLoadedValue } from "../../hooks";
import { formatNumber } from "../../i18n/formatting";
import { useAnimatedCount } from "./useAnimatedCount";
import { getBalance, useWallet } from "./walletStore";

/** `balance` is undefined until the wallet has loaded. */
function BalanceButton({ balance }: { balance?: number }): ReactElement {
  const { t } = useTranslation("wallet");
  const navigation = useNavigation();
  const shownBalance = useAnimatedCount(balance ?? 0);
  return (
    <Button
      size="chip"
      variant="gem"
      icon={Gem}
      label={balance === undefined ? "–" : formatNumber(shownBalance)}
      aria-label={balance === undefined ? t("title") : t("chipLabel", { count: balance })}
      onPress={() => navigation.navigate("Wallet")}
    />
  );
}

/** The balance; it opens Wallet & Pro. */
export function GemChip(): ReactElement {
  const wallet = getLoadedValue(useWallet());
  // The key keeps the first loaded balance from counting up from zero.
  return wallet ? <BalanceButton key="loaded" balance={getBalance(wallet)} /> : <BalanceButton />;
}
