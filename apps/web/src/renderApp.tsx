import type { AppServices } from "@inkfern/core/platform";
import { App } from "@inkfern/mobile";
import { createRoot } from "react-dom/client";
import "./page.css";

export function renderApp(services: AppServices): void {
  const container = document.getElementById("root");
  if (!container) throw new Error('The page has no element with the id "root"');
  createRoot(container).render(<App services={services} />);
}
