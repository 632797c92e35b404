import type { AppServices } from "@inkfern/core/platform";
import type { ReactNode } from "react";
import { AppRegistry } from "react-native";
import appManifest from "../../app.json";
import { App } from "../app";

export function registerApp(services: AppServices, overlay?: ReactNode): void {
  AppRegistry.registerComponent(appManifest.name, () => () => (
    <App services={services} overlay={overlay} />
  ));
}
