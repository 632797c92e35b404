import { createPromptInput, createScript } from "../../test/promptFixtures";
import { prepareDisplayText, prepareEditedText, prepareGreetingSwipes, prepareStoredText } from ".";

const placement = ["input", "output"];
const scripts = [
  createScript({ findRegex: "grey", replaceString: "silver", placement }),
  createScript({ findRegex: "coat", replaceString: "**coat**", placement, displayOnly: true })
];
const context = createPromptInput({ scripts });

test("stores a user message with its macros and without display scripts", async () => {
  const result = await prepareStoredText("{{user}}'s grey coat{{.a = 1}}", "user", context);
  expect(result).toMatchObject({ text: "Tamsin's silver coat", variables: { a: "1" } });
});

test("does not evaluate macros in a reply", async () => {
  const result = await prepareStoredText("grey {{.a = 1}}", "assistant", context);
  expect(result).toEqual({ text: "silver {{.a = 1}}", variables: {}, globalVariables: {} });
});

test("applies only runOnEdit scripts to an edit", async () => {
  const { text } = await prepareEditedText("{{char}} is grey", "assistant", context);
  expect(text).toBe("Odile is grey");
});

test.each([
  [false, "grey **coat**"],
  [true, "silver **coat**"]
])("renders a reply with isStreaming %s", (isStreaming, expected) => {
  const options = { source: "assistant", index: 3, depth: 0, isStreaming };
  expect(prepareDisplayText("grey coat", options, context)).toBe(expected);
});

test("renders the macros of an imported greeting", () => {
  const options = { source: "assistant", index: 0, depth: 0 };
  expect(prepareDisplayText("Hello, {{user}}.", options, context)).toBe("Hello, Tamsin.");
});

test("makes a swipe of each greeting and keeps the variables of the first", async () => {
  const character = {
    firstMessage: "",
    alternateGreetings: ["Hi, {{user}}.{{.scene = 1}}", "A grey day.{{.scene = 2}}"]
  };
  const result = await prepareGreetingSwipes(createPromptInput({ character, scripts }));
  expect(result.swipes.map(({ text }) => text)).toEqual(["Hi, Tamsin.", "A silver day."]);
  expect(result.variables).toEqual({ scene: "1" });
});
