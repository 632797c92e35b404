import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import * as english from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { ...english } },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false }
});

export { i18next };
