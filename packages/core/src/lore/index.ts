export { activateLore } from "./activateLore";
export type {
  ActivatedLore,
  ActivationReason,
  LorebooksBySource,
  LoreResult,
  MatchLocation,
  ScanMessage,
  TriggeredLore
} from "./loreTypes";
