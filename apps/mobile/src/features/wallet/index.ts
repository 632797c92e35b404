import type { ScreenMap } from "../../navigation/routes";

export const walletScreens: ScreenMap = {};

export { DailyClaimCard } from "./DailyClaimCard";
export { GemBadge } from "./GemBadge";
export { GemChip } from "./GemChip";
export { ProLock } from "./ProLock";
export { useWalletEffects } from "./useWalletEffects";
export { getBalance, getWalletResource, hasProPlan, useIsPro, useWallet } from "./walletStore";
