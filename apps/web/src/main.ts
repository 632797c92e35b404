import { createBrowserServices } from "./platform";
import { renderApp } from "./renderApp";

renderApp(createBrowserServices(import.meta.env.VITE_API_BASE_URL));
