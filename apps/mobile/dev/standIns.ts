import type { AppServices } from "@inkfern/core/platform";
import { FakeBilling } from "./FakeBilling";

/**
 * The services of a development entry point. The global `fakeBilling` controls the store from the
 * JavaScript console, for example `fakeBilling.outcome = "failed"`.
 */
export function withStandIns(services: AppServices): AppServices {
  const fakeBilling = new FakeBilling(services.openKeyValueStore("device"));
  Object.assign(globalThis, { fakeBilling });
  return { ...services, billing: fakeBilling };
}
