import type { AppServices } from "@inkfern/core/platform";
import { App } from "@inkfern/mobile";
import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { installKeyboardSupport } from "./keyboardSupport";
import "./page.css";

export function renderApp(services: AppServices, overlay?: ReactNode): void {
  const container = document.getElementById("root");
  if (!container) throw new Error('The page has no element with the id "root"');
  installKeyboardSupport();
  createRoot(container).render(<App services={services} overlay={overlay} />);
}
