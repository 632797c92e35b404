import type { ScreenMap } from "../../navigation/routes";

export const walletScreens: ScreenMap = {};

export { GemChip } from "./GemChip";
export { useWalletEffects } from "./useWalletEffects";
export { getBalance, getWalletResource, hasProPlan, useIsPro, useWallet } from "./walletStore";
