import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { screen } from "@testing-library/react-native";
import { openSettingsItem } from "../../../test/accountScreens";
import { pressControl, renderApp } from "../../../test/renderApp";

test("a damaged record is named after the export", async () => {
  await renderApp({
    async seed(library) {
      const { character } = await seedChat(library);
      await library.store.write([{ key: `record/character/${character.id}`, value: "{" }]);
    }
  });
  await openSettingsItem("Export all");
  expect(await screen.findByText("1 damaged item is missing from the zip")).toBeOnTheScreen();
  expect(screen.getByText(/Character “Mira”/)).toBeOnTheScreen();
});

test("a failed export can be retried", async () => {
  const shareArchive = jest
    .fn()
    .mockRejectedValueOnce(new Error("No space"))
    .mockResolvedValue("shared");
  await renderApp({ services: { zipArchiver: { shareArchive } } });
  await openSettingsItem("Export all");
  await pressControl("Retry");
  expect(await screen.findByText("Your library is exported")).toBeOnTheScreen();
});
