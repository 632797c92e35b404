import type { AppServices } from "@inkfern/core/platform";

/** The services of a development entry point. */
export function withStandIns(services: AppServices): AppServices {
  return services;
}
