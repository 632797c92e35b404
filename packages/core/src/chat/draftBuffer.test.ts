import { openChat } from "../../test/chatHarness";

test("stores text that returns to the saved draft while another write is running", async () => {
  const { session, library, chat } = await openChat();
  const { draft } = session;
  draft.setText("Kept.");
  await draft.save();

  const saveDraft = library.drafts.save.bind(library.drafts);
  let secondSave;
  jest.spyOn(library.drafts, "save").mockImplementationOnce((chatId, text) => {
    draft.setText("Kept.");
    secondSave = draft.save();
    return saveDraft(chatId, text);
  });
  draft.setText("");
  await draft.save();
  await secondSave;

  expect(await library.drafts.get(chat.id)).toBe("Kept.");
});
