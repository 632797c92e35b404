import type { AppServices } from "@inkfern/core/platform";
import { AppRegistry } from "react-native";
import appManifest from "../../app.json";
import { App } from "../app";

export function registerApp(services: AppServices): void {
  AppRegistry.registerComponent(appManifest.name, () => () => <App services={services} />);
}
