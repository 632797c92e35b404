import { buffer } from "node:stream/consumers";
import { strFromU8, unzipSync } from "fflate";
import { iterateZipBytes } from "./zipArchiver";

async function* iterateItems(items) {
  yield* items;
}

test("the archive restores every kind of content under its name", async () => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `{"mes":"こんにちは ${index}"}\n`);
  const files = [
    { name: "characters/葵.png", content: new TextEncoder().encode("bytes") },
    { name: "empty.json", content: "" },
    { name: "chats/long.jsonl", content: iterateItems(lines) }
  ];
  const entries = unzipSync(await buffer(iterateZipBytes(iterateItems(files))));
  expect(Object.entries(entries).map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ["characters/葵.png", "bytes"],
    ["empty.json", ""],
    ["chats/long.jsonl", lines.join("")]
  ]);
});
