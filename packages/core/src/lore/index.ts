export { activateLore } from "./activateLore";
export type {
  ActivatedLore,
  ActivationReason,
  LorebooksBySource,
  LoreResult,
  ScanMessage,
  TriggeredLore
} from "./loreTypes";
export { prepareLorebook } from "./prepareLorebook";
