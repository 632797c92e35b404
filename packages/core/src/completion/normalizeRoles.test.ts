import { normalizeRoles } from "./normalizeRoles";

function normalizeTurns(...turns) {
  const messages = turns.map(([role, content]) => Object.freeze({ role, content }));
  return normalizeRoles(messages).map(({ role, content }) => [role, content]);
}

test("leading system messages become one", () => {
  expect(normalizeTurns(["system", "A"], ["system", "B"], ["user", "C"])).toEqual([
    ["system", "A\n\nB"],
    ["user", "C"]
  ]);
});

test("later system text becomes user text at the same index", () => {
  expect(
    normalizeTurns(
      ["user", "A"],
      ["assistant", "B"],
      ["system", "C"],
      ["user", "D"],
      ["system", "E"]
    )
  ).toEqual([
    ["user", "A"],
    ["assistant", "B"],
    ["user", "C\n\nD\n\nE"]
  ]);
});

test("blank messages are dropped", () => {
  expect(normalizeTurns(["user", "A"], ["assistant", " \n"], ["user", "B"])).toEqual([
    ["user", "A\n\nB"]
  ]);
});

test("a greeting is enclosed by user turns", () => {
  const roles = normalizeTurns(["system", "A"], ["assistant", "B"]).map(([role]) => role);
  expect(roles).toEqual(["system", "user", "assistant", "user"]);
});

test("a prompt without turns gets a user turn", () => {
  expect(normalizeTurns(["system", "A"]).map(([role]) => role)).toEqual(["system", "user"]);
});
