import type { AppServices } from "@inkfern/core/platform";
import { App } from "@inkfern/mobile";
import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { installKeyboardSupport } from "./keyboardSupport";
import "./page.css";

/** Selects the Latin subset. The default, a space, is in every subset. */
const LATIN_SAMPLE = "e";

/** A font that arrives after its text costs a second layout. A failed one falls back by itself. */
function preloadFonts(): void {
  const fonts = ["normal", "italic"].map(style => `${style} 1em "Inter Variable"`);
  void Promise.allSettled(fonts.map(font => document.fonts.load(font, LATIN_SAMPLE)));
}

export function renderApp(services: AppServices, overlay?: ReactNode): void {
  const container = document.getElementById("root");
  if (!container) throw new Error('The page has no element with the id "root"');
  preloadFonts();
  installKeyboardSupport();
  createRoot(container).render(<App services={services} overlay={overlay} />);
}
