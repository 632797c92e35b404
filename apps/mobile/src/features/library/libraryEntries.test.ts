import { createLibraryEntries } from "./libraryEntries";

test("a recent message moves an older character to the front", () => {
  const entries = createLibraryEntries(
    [
      { id: "newer", createdAt: 20 },
      { id: "older", createdAt: 10 }
    ],
    [{ id: "chat", characterId: "older", createdAt: 11 }],
    [{ chatId: "chat", lastMessageAt: 30 }]
  );
  expect(entries.map(({ character }) => character.id)).toEqual(["older", "newer"]);
});
