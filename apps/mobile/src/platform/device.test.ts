import NetInfo from "@react-native-community/netinfo";
import { createNetworkStatus } from "./device";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}));
jest.mock("@react-native-clipboard/clipboard", () => ({}));
jest.mock("react-native-haptic-feedback", () => ({}));

const emitConnection = isConnected => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test("notifies a subscriber once for each change, until it unsubscribes", () => {
  const networkStatus = createNetworkStatus();
  const states = [];
  const unsubscribe = networkStatus.subscribe(() => states.push(networkStatus.isOnline()));
  [true, false, false, true].forEach(emitConnection);
  unsubscribe();
  emitConnection(false);
  expect(states).toEqual([false, true]);
});

test("an unknown connection counts as online", () => {
  const networkStatus = createNetworkStatus();
  emitConnection(null);
  expect(networkStatus.isOnline()).toBe(true);
});

test("sends no reachability request to a third party", () => {
  createNetworkStatus();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
