export {
  defineAccountSingleton,
  useAccount,
  useAccountScope,
  useLibrary,
  useServices,
  useSessionStore,
  type AccountScope
} from "./contexts";
export { createServerResource } from "./serverResource";
export type { SessionEnd } from "./sessionStore";
