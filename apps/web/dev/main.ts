import { withStandIns } from "@inkfern/mobile/dev";
import { SampleCharactersOffer } from "@inkfern/mobile/dev/samples";
import { createElement } from "react";
import { createBrowserServices } from "../src/platform";
import { renderApp } from "../src/renderApp";

renderApp(
  withStandIns(createBrowserServices(import.meta.env.VITE_API_BASE_URL)),
  createElement(SampleCharactersOffer)
);
