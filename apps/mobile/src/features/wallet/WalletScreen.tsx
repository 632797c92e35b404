import CircleCheck from "lucide-react-native/icons/circle-check";
import Gem from "lucide-react-native/icons/gem";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Banner,
  Button,
  LoadableView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton
} from "../../components";
import { useIsOnline } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";
import { BalanceCard } from "./BalanceCard";
import { LedgerSection } from "./LedgerSection";
import { StoreSection } from "./StoreSection";
import { getBalance, getWalletResource, useWallet } from "./walletStore";

interface ShortfallBannerProps {
  requiredGems: number;
  balance: number;
  onReturn: () => void;
}

function ShortfallBanner({ requiredGems, balance, onReturn }: ShortfallBannerProps): ReactElement {
  const { t } = useTranslation("wallet");
  if (balance < requiredGems) {
    return (
      <Banner
        icon={Gem}
        tone="gem"
        title={t("shortfall.title", { count: requiredGems - balance })}
        message={t("shortfall.message", { count: requiredGems, balance })}
      />
    );
  }
  return (
    <Banner icon={CircleCheck} tone="accent" message={t("shortfall.covered")}>
      <Button size="compact" label={t("shortfall.return")} onPress={onReturn} />
    </Banner>
  );
}

function WalletSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`w-full max-w-content self-center gap-4 px-4 pt-1`}>
      <View style={tw`h-44 rounded-card bg-surfaceRaised`} />
      <View style={tw`h-24 rounded-group bg-surfaceRaised`} />
      <View style={tw`h-32 rounded-group bg-surfaceRaised`} />
    </Skeleton>
  );
}

export function WalletScreen({ route, navigation }: ScreenProps<"Wallet">): ReactElement {
  const { t } = useTranslation("wallet");
  const { refresh } = getWalletResource(useAccountScope());
  const loadableWallet = useWallet();
  const isOnline = useIsOnline();
  const requiredGems = route.params?.requiredGems ?? 0;

  useEffect(() => void refresh(), [refresh]);

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <LoadableView skeleton={<WalletSkeleton />} loadable={loadableWallet} onRetry={refresh}>
        {wallet => (
          <ScreenScrollView>
            {!isOnline && <Banner icon={WifiOff} tone="warning" message={t("offline")} />}
            {requiredGems > 0 && (
              <ShortfallBanner
                requiredGems={requiredGems}
                balance={getBalance(wallet)}
                onReturn={navigation.goBack}
              />
            )}
            <BalanceCard wallet={wallet} />
            <StoreSection wallet={wallet} />
            <LedgerSection />
          </ScreenScrollView>
        )}
      </LoadableView>
    </Screen>
  );
}
