import { fireEvent, screen } from "@testing-library/react-native";
import { pressControl } from "./renderApp";

/** Opens the only chat, whose character is Mira, then the item of its menu with this name. */
export async function openChatMenuItem(name: string) {
  await pressControl(/Chats/, "tab");
  await screen.findByText("Import JSONL");
  fireEvent.press(await screen.findByText("Mira"));
  await pressControl("Chat menu");
  await pressControl(name);
}
