import { MemoryKeyValueStore } from "@inkfern/core/test/memoryKeyValueStore";
import { act, screen } from "@testing-library/react-native";
import { FakeBilling } from "../../../dev/FakeBilling";
import { pressControl, renderApp } from "../../../test/renderApp";

const PACK = /^Buy 100 gems/;

async function openWallet(options = {}) {
  const billing = new FakeBilling(new MemoryKeyValueStore());
  const app = await renderApp({ services: { billing }, ...options });
  await pressControl(/^Wallet, /);
  await screen.findByRole("heading", { name: "Wallet & Pro" });
  return { ...app, billing };
}

function findBalance(gemCount) {
  return screen.findByLabelText(`Balance: ${gemCount} gems`);
}

test("a claim replaces leftover daily gems and shows the time until the next", async () => {
  const { services } = await openWallet({ user: { dailyGems: 2, purchasedGems: 40 } });
  await pressControl("Claim daily · 10 gems");
  expect(await findBalance(50)).toBeOnTheScreen();
  expect(screen.getByText(/^Next claim in/)).toBeOnTheScreen();
  expect(await screen.findByText("Leftover daily gems replaced")).toBeOnTheScreen();
  expect(services.haptics.trigger).toHaveBeenCalledWith("success");
});

test("a claim that another device already made is refused", async () => {
  const { user } = await openWallet();
  await screen.findByText("Nothing here yet");
  user.claimDailyGems();
  await pressControl("Claim daily · 10 gems");
  expect(await screen.findByText("You’ve already claimed today’s gems.")).toBeOnTheScreen();
  expect(await findBalance(10)).toBeOnTheScreen();
});

test("the next claim becomes available without a reload", async () => {
  await openWallet({
    seed: async (_library, backend) => {
      let midnight;
      backend.addRoute("GET /wallet", ({ authenticate }) => {
        midnight ??= Date.now() + 2000;
        const nextClaimAt = new Date(midnight).toISOString();
        return { ...authenticate().getWallet(), canClaim: Date.now() >= midnight, nextClaimAt };
      });
    }
  });
  expect(await screen.findByRole("button", { name: "Claim daily · 10 gems" })).toBeOnTheScreen();
});

test("a gem pack adds to the balance and the history", async () => {
  await openWallet();
  await pressControl(PACK);
  expect(await findBalance(100)).toBeOnTheScreen();
  expect(await screen.findByText("+100")).toBeOnTheScreen();
});

test("Upgrade starts Pro and raises the daily grant", async () => {
  await openWallet();
  await screen.findByText(/Pro is \$7.99 a month/);
  await pressControl("Upgrade");
  expect(await screen.findByText(/^Pro until/)).toBeOnTheScreen();
  expect(screen.getByText("Claim daily · 30 gems")).toBeOnTheScreen();
});

test.each([
  ["failed", "The purchase didn’t go through"],
  ["cancelled", "Purchase cancelled. You weren’t charged."],
  ["pending", "Waiting for approval"]
])("a %s purchase is explained and credits nothing", async (outcome, expectedText) => {
  const { billing, user } = await openWallet();
  billing.outcome = outcome;
  await pressControl(PACK);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(user.purchasedGems).toBe(0);
});

test("a purchase that did not reach the server completes on reconnection", async () => {
  const { backend, device } = await openWallet();
  await screen.findByRole("button", { name: PACK });
  backend.isOffline = true;
  await pressControl(PACK);
  await screen.findByText("Paid, but not added yet");
  backend.isOffline = false;
  act(() => device.setOnline(true));
  expect(await screen.findByText("Your purchase went through")).toBeOnTheScreen();
  expect(await findBalance(100)).toBeOnTheScreen();
});

test("Restore purchases credits this account's earlier purchase", async () => {
  const { billing, user } = await openWallet();
  await billing.purchase("gems_550", user.id);
  await pressControl("Restore purchases");
  expect(await findBalance(550)).toBeOnTheScreen();
});

test("Restore purchases leaves another account's purchase alone", async () => {
  const { billing, backend } = await openWallet();
  await billing.purchase("gems_550", "another-account");
  await pressControl("Restore purchases");
  expect(await screen.findByText(/belong to another account/)).toBeOnTheScreen();
  expect(backend.getRequests("POST /billing/purchases")).toEqual([]);
});

test("a build without a store says so and sells nothing", async () => {
  await openWallet({ services: {} });
  expect(await screen.findByText("The store isn’t available")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Upgrade" })).toBeDisabled();
});

test("an offline start shows the last known balance", async () => {
  const { backend, device, restartApp } = await openWallet({ user: { purchasedGems: 40 } });
  backend.isOffline = true;
  device.isOnline = false;
  await restartApp();
  await pressControl("Wallet, 40 gems");
  expect(await screen.findByText(/last known balance/)).toBeOnTheScreen();
});

test("earlier pages of the history stay loaded when the balance changes", async () => {
  const { user } = await openWallet();
  user.addLedgerEntry({ delta: -3, kind: "spend", reason: "reply", modelName: "Large" });
  for (let count = 0; count < 30; count += 1) {
    user.addLedgerEntry({ delta: -1, kind: "spend", reason: "summary" });
  }
  await pressControl("Claim daily · 10 gems");
  await pressControl("Show earlier");
  await screen.findByText("Reply · Large");
  await pressControl(PACK);
  await screen.findByText("+100");
  expect(screen.getByText("Reply · Large")).toBeOnTheScreen();
  expect(screen.getAllByText("Summary")).toHaveLength(30);
});
