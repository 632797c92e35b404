import type { ScreenMap } from "../../navigation/routes";
import { WalletScreen } from "./WalletScreen";

export const walletScreens: ScreenMap = { Wallet: () => WalletScreen };

export { DailyClaimCard } from "./DailyClaimCard";
export { describePlan } from "./describePlan";
export { GemBadge } from "./GemBadge";
export { GemChip } from "./GemChip";
export { ProLock } from "./ProLock";
export { useWalletEffects } from "./useWalletEffects";
export { getBalance, getWalletResource, hasProPlan, useIsPro, useWallet } from "./walletStore";
