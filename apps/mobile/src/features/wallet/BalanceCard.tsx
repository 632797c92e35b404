import type { Wallet } from "@inkfern/core/api";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gem from "lucide-react-native/icons/gem";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Gradient, Icon, Section, Text, Touchable } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { WALLET_COLORS } from "../../styles/palette";
import { useTheme } from "../../styles/theme";
import { useAnimatedCount } from "./useAnimatedCount";
import { useDailyClaim } from "./useDailyClaim";
import { getBalance } from "./walletStore";

const MINUTE_MS = 60_000;
const COUNTDOWN_INTERVAL_MS = 10_000;
const GRADIENT_STOPS = WALLET_COLORS.gradient.map(color => ({ color }));
const CLAIM_AREA_STYLE =
  "min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2";

function TotalBalance({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  const shownBalance = useAnimatedCount(balance);
  return (
    <View
      accessible
      role="img"
      aria-label={t("balance.total", { count: balance })}
      style={tw`flex-row items-center gap-2.5`}
    >
      <Gem size={32} color={WALLET_COLORS.gem} />
      <Text
        variant="display"
        color="onImage"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[tw`shrink`, { fontSize: 42, lineHeight: 50 }]}
      >
        {formatNumber(shownBalance)}
      </Text>
    </View>
  );
}

function BalancePart({ gemCount, label }: { gemCount: number; label: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <Text color="onImage" style={tw`shrink`}>
      <Text color="onImage" style={tw`font-bold`}>
        {formatNumber(gemCount)}
      </Text>{" "}
      {label}
    </Text>
  );
}

function ClaimButton({ dailyGrant }: { dailyGrant: number }): ReactElement {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  const claim = useDailyClaim();
  const color = WALLET_COLORS.onButton;
  return (
    <Touchable
      aria-busy={claim.isPending}
      onPress={() => claim.run()}
      style={tw.style(CLAIM_AREA_STYLE, "bg-onImage")}
    >
      {claim.isPending && <ActivityIndicator aria-hidden size="small" color={color} />}
      <Text variant="strong" style={[tw`shrink text-center`, { color }]}>
        {t("claim.actionWithGrant", { count: dailyGrant })}
      </Text>
    </Touchable>
  );
}

function ClaimCountdown({ nextClaimAt }: { nextClaimAt: string }): ReactElement {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const totalMinutes = Math.max(1, Math.ceil((Date.parse(nextClaimAt) - currentTime) / MINUTE_MS));
  const duration = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return (
    <View style={tw.style(CLAIM_AREA_STYLE, "bg-scrim/25")}>
      <Icon icon={CircleCheck} size={18} color="onImage" />
      <Text variant="control" color="onImage" style={tw`shrink text-center`}>
        {t(duration.hours > 0 ? "claim.nextInHours" : "claim.nextInMinutes", duration)}
      </Text>
    </View>
  );
}

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  return (
    <Section hint={t("claim.replacementNote")}>
      <View style={tw`gap-3.5 overflow-hidden rounded-card p-4.5`}>
        <Gradient direction="diagonal" stops={GRADIENT_STOPS} />
        <View style={tw`gap-1`}>
          <TotalBalance balance={getBalance(wallet)} />
          <View style={tw`flex-row flex-wrap gap-x-6`}>
            <BalancePart gemCount={wallet.dailyGems} label={t("balance.daily")} />
            <BalancePart gemCount={wallet.purchasedGems} label={t("balance.purchased")} />
          </View>
        </View>
        {wallet.canClaim ? (
          <ClaimButton dailyGrant={wallet.dailyGrant} />
        ) : (
          <ClaimCountdown nextClaimAt={wallet.nextClaimAt} />
        )}
      </View>
    </Section>
  );
}
