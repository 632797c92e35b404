import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// Warnings that the libraries raise only under Jest: timers of the real navigator and store
// updates end outside act(), and the sheet and the sortable list expect native views.
const EXPECTED_WARNINGS =
  /not wrapped in act|Dependencies should only be used on the web|scrollable node handle|animatedRef is not initialized/;
for (const level of ["warn", "error"] as const) {
  const log = console[level];
  console[level] = (...values) => {
    if (!EXPECTED_WARNINGS.test(String(values[0]))) log(...values);
  };
}
