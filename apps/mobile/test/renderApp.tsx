import type { AppServices } from "@inkfern/core/platform";
import { openLibrary, type Library } from "@inkfern/core/storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../src/app";
import { SESSION_SECRET_NAME } from "../src/session/sessionStore";
import { FakeBackend } from "./FakeBackend";
import type { FakeUser } from "./FakeUser";
import { createMemoryServices } from "./memoryServices";

export const TEST_EMAIL = "reader@inkfern.test";

interface RenderOptions<T> {
  isSignedIn?: boolean;
  /** Assigned to the backend's user, for example `{ dailyGems: 10 }`. */
  user?: Partial<FakeUser>;
  /** Fills the library, and can prepare the backend, before the app starts. */
  seed?: (library: Library, backend: FakeBackend) => Promise<T>;
  services?: Partial<AppServices>;
}

/** Renders the whole app on in-memory services and waits for its first screen. */
export async function renderApp<T>(options: RenderOptions<T> = {}) {
  const { isSignedIn = true } = options;
  const memory = createMemoryServices();
  const services = { ...memory.services, ...options.services };
  const backend = new FakeBackend().install();
  const user = Object.assign(backend.getUser(TEST_EMAIL), options.user);
  const session = backend.createSession(TEST_EMAIL);
  if (isSignedIn) await services.secretStore.write(SESSION_SECRET_NAME, JSON.stringify(session));

  /** Opens the stored library without the app's caches. */
  const readLibrary = () =>
    openLibrary({
      store: services.openKeyValueStore(session.account.id),
      files: services.openFileStore(session.account.id),
      imageResizer: services.imageResizer
    });
  const seeded = (await options.seed?.(await readLibrary(), backend)) as T;

  async function startApp() {
    render(<App services={services} />);
    await screen.findAllByRole("heading");
  }
  await startApp();

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  return { backend, user, device: memory.device, services, seeded, readLibrary, restartApp };
}

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the input with this label, then replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
