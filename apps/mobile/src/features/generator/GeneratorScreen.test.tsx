import { screen } from "@testing-library/react-native";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

async function openGenerator(dailyGems) {
  const app = await renderApp({ user: { dailyGems } });
  await pressControl("Generate with AI");
  await enterText("Your idea", "A lighthouse keeper");
  return app;
}

test("the draft opens in the editor unsaved", async () => {
  const { readLibrary } = await openGenerator(5);
  await pressControl("Generate · 5 gems");
  expect(await screen.findByDisplayValue("Oru")).toBeOnTheScreen();
  expect(await (await readLibrary()).characters.list.getAll()).toEqual([]);
});

test("a paid draft survives a restart", async () => {
  const { restartApp } = await openGenerator(5);
  await pressControl("Generate · 5 gems");
  await screen.findByDisplayValue("Oru");
  await restartApp();
  await pressControl("Generate with AI");
  expect(await screen.findByText("Oru isn’t saved yet")).toBeOnTheScreen();
});

test("a low balance opens the Wallet without a request", async () => {
  const { backend } = await openGenerator(4);
  await pressControl("Generate · 5 gems");
  expect(await screen.findByRole("heading", { name: "Wallet & Pro" })).toBeOnTheScreen();
  expect(backend.getRequests("POST /generate/character")).toEqual([]);
});

test("a failure keeps the idea", async () => {
  const { backend } = await openGenerator(5);
  backend.refuse("upstream_failed", { route: "POST /generate/character" });
  await pressControl("Generate · 5 gems");
  await screen.findByText(/Your gems were refunded/);
  expect(screen.getByDisplayValue("A lighthouse keeper")).toBeOnTheScreen();
});
