import "react-native-get-random-values";
import { createElement } from "react";
import { TurboModuleRegistry, type TurboModule } from "react-native";
import { configuredApiBaseUrl, createNativeServices, registerApp } from "../src/platform";
import { SampleCharactersOffer } from "./samples";
import { withStandIns } from "./standIns";

const DEVELOPMENT_API_PORT = 5050;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The development API runs on the computer that serves this bundle. */
function getDevelopmentApiBaseUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>("SourceCode").getConstants();
  return `http://${new URL(scriptURL).hostname || "localhost"}:${DEVELOPMENT_API_PORT}`;
}

registerApp(
  withStandIns(createNativeServices(configuredApiBaseUrl || getDevelopmentApiBaseUrl())),
  createElement(SampleCharactersOffer)
);
