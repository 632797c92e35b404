import type { AppServices } from "@inkfern/core/platform";
import { App } from "@inkfern/mobile";
import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import "./page.css";

export function renderApp(services: AppServices, overlay?: ReactNode): void {
  const container = document.getElementById("root");
  if (!container) throw new Error('The page has no element with the id "root"');
  createRoot(container).render(<App services={services} overlay={overlay} />);
}
