import "react-native-get-random-values";
import { configuredApiBaseUrl, createNativeServices, registerApp } from "./src/platform";

registerApp(createNativeServices(configuredApiBaseUrl));
