export { configuredApiBaseUrl } from "./configuredApiBaseUrl";
export { createNativeServices } from "./nativeServices";
export { registerApp } from "./registerApp";
