import { createCharacterDraft } from "@inkfern/formats";
import { seedChat } from "../../test/memoryLibrary";
import { DAY_MS, runCycles, SyncNetwork, type SyncDevice } from "../../test/syncDevice";
import { BackendError } from "../api";
import { CancelledError } from "../scheduling";
import { deleteCharacter, deleteChat, NewerSchemaError } from "../storage";

let network: SyncNetwork;
let phone: SyncDevice;
let laptop: SyncDevice;
let characterId: string;
let chatId: string;

beforeEach(async () => {
  network = new SyncNetwork();
  phone = await network.addDevice();
  laptop = await network.addDevice();
  const { character, chat } = await seedChat(phone.library, ["One", "Two"]);
  [characterId, chatId] = [character.id, chat.id];
  await runCycles(phone, laptop);
  phone.requests.length = 0;
});

function createCharacter(device: SyncDevice, name: string, fields = {}) {
  return device.library.characters.create(createCharacterDraft({ name, ...fields }));
}

function renameCharacter(device: SyncDevice, name: string) {
  return device.library.characters.update(characterId, { name });
}

async function readRejections(device: SyncDevice) {
  const rejections = (await device.engine.journal.getAll()).map(({ rejection }) => rejection!);
  return rejections.sort((first, second) => first.label.localeCompare(second.label));
}

function runDuringPush(device: SyncDevice, action: () => Promise<unknown>) {
  device.interceptRequest = async (method, sendRequest) => {
    if (method === "pushRecords") await action();
    return sendRequest();
  };
}

describe("uploads", () => {
  test("one new message uploads one record and is not downloaded again", async () => {
    await phone.appendMessage(chatId, "Three");

    await phone.runCycle();

    expect(phone.requests.map(({ method }) => method)).toEqual(["pullRecords", "pushRecords"]);
    expect(phone.getRequests("pushRecords")[0].records).toHaveLength(1);
  });

  test("a streaming message is uploaded once it is complete", async () => {
    const message = await phone.appendMessage(chatId, "Thr", "streaming");
    await phone.runCycle();
    expect(phone.getRequests("pushRecords")).toEqual([]);

    await phone.library.messages.update(message, { status: "done" });
    await runCycles(phone, laptop);

    expect(await laptop.readMessageTexts(chatId)).toHaveLength(3);
  });

  test("drafts stay on the device", async () => {
    await phone.library.drafts.save(chatId, "Unsent");

    await phone.runCycle();

    expect(phone.getRequests("pushRecords")).toEqual([]);
  });

  test("no request is made while sync is off", async () => {
    await phone.engine.setEnabled(false);
    await renameCharacter(phone, "Private");

    await expect(phone.runCycle()).rejects.toThrow(CancelledError);
    expect(phone.requests).toEqual([]);
  });

  test("an edit made during its push stays pending", async () => {
    await renameCharacter(phone, "First");
    runDuringPush(phone, () => renameCharacter(phone, "Second"));
    await phone.runCycle();
    runDuringPush(phone, async () => undefined);

    await runCycles(phone, laptop);

    expect(await laptop.readCharacterNames()).toEqual(["Second"]);
  });

  test("a first sync resumes after a lost response and a restart", async () => {
    const tablet = await network.addDevice({ isEnabled: false });
    const { chat } = await seedChat(tablet.library, Array(1200).fill("Text"));
    await tablet.engine.setEnabled(true);
    tablet.interruptRequest(3, true);
    await expect(tablet.runCycle()).rejects.toThrow(BackendError);

    await tablet.startApp();
    await runCycles(tablet, laptop);

    const batchSizes = tablet.getRequests("pushRecords").map(({ records }) => records.length);
    expect(batchSizes).toEqual([500, 500, 500, 202]);
    expect(await laptop.readMessageTexts(chat.id)).toHaveLength(1200);
    expect(await tablet.readMessageTexts(chatId)).toEqual(["One", "Two"]);
    expect(tablet.progressReports).toContainEqual({ phase: "uploading", fraction: 500 / 1202 });
  });

  test("a rejected record is reported, blocks nothing and can be retried", async () => {
    network.server.quotaBytes = 20_000;
    await createCharacter(phone, "Huge", { description: "a".repeat(11 * 1024 * 1024) });
    await createCharacter(phone, "Long", { description: "a".repeat(30_000) });
    await createCharacter(phone, "Short");
    await runCycles(phone, laptop);
    expect(await laptop.readCharacterNames()).toEqual(["Mira", "Short"]);
    expect(await readRejections(phone)).toEqual([
      { kind: "character", label: "Huge", reason: "recordTooLarge" },
      { kind: "character", label: "Long", reason: "quotaExceeded" }
    ]);

    network.server.quotaBytes = 100_000;
    await phone.engine.clearRejections();
    await runCycles(phone, laptop);

    expect(await laptop.readCharacterNames()).toEqual(["Long", "Mira", "Short"]);
  });

  test("a key that would fail the whole request is rejected on the device", async () => {
    const draft = createCharacterDraft({ name: "Odd" });
    await phone.library.characters.create(draft, { id: "not a valid id" });

    await phone.runCycle();

    expect(phone.getRequests("pushRecords").flatMap(({ records }) => records)).toEqual([]);
    expect(await readRejections(phone)).toMatchObject([{ label: "Odd", reason: "unreadable" }]);
  });

  test("a damaged record that predates sync is listed as unreadable", async () => {
    const tablet = await network.addDevice();
    await tablet.store.write([{ key: "record/character/damaged", value: '{"id": "dam' }]);

    await tablet.runCycle();

    expect(await readRejections(tablet)).toMatchObject([{ reason: "unreadable" }]);
  });
});

describe("conflicts", () => {
  test("the later edit wins, whichever device syncs first", async () => {
    await renameCharacter(phone, "Earlier");
    await renameCharacter(laptop, "Later");

    await runCycles(phone, laptop, phone);

    expect(await phone.readCharacterNames()).toEqual(["Later"]);
    expect(await laptop.readCharacterNames()).toEqual(["Later"]);
  });

  test("a device whose push loses receives the winner in the same cycle", async () => {
    await renameCharacter(phone, "Earlier");
    await renameCharacter(laptop, "Later");
    runDuringPush(phone, () => laptop.runCycle());

    await phone.runCycle();

    expect(await phone.readCharacterNames()).toEqual(["Later"]);
  });

  test("an edit on a slow clock replaces a version from a fast clock", async () => {
    [phone.clockSkew, laptop.clockSkew] = [900 * DAY_MS, -900 * DAY_MS];
    await renameCharacter(phone, "Future");
    await runCycles(phone, laptop);
    laptop.clockSkew -= DAY_MS;

    await renameCharacter(laptop, "Past");
    await runCycles(laptop, phone);

    expect(await phone.readCharacterNames()).toEqual(["Past"]);
  });

  test.each(["deleting", "appending"])(
    "a later append undoes the deletion of its character when the %s device syncs first",
    async first => {
      await deleteCharacter(phone.library, characterId);
      await laptop.appendMessage(chatId, "Three");

      await runCycles(...(first === "deleting" ? [phone] : []), laptop, phone, laptop);

      expect(await phone.readMessageTexts(chatId)).toEqual(["One", "Two", "Three"]);
      expect(await phone.readCharacterNames()).toEqual(["Mira"]);
      expect(await phone.library.chats.list.getAll()).toHaveLength(1);
      expect(await laptop.readRecords()).toEqual(await phone.readRecords());
    }
  );

  test("a later deletion of a chat leaves none of its messages", async () => {
    await laptop.appendMessage(chatId, "Three");
    await deleteChat(phone.library, chatId);

    await runCycles(laptop, phone, laptop, phone);

    expect(await phone.readMessageTexts(chatId)).toEqual([]);
    expect(await laptop.readRecords()).toEqual(await phone.readRecords());
  });
});

describe("deletions", () => {
  test("a deletion made while sync was off does not come back", async () => {
    await phone.engine.setEnabled(false);
    await deleteCharacter(phone.library, characterId);
    await phone.engine.setEnabled(true);

    await runCycles(phone, laptop);

    expect([await phone.readRecords(), await laptop.readRecords()]).toEqual([[], []]);
  });

  test("a device erased during a cycle deletes nothing and later downloads everything", async () => {
    await renameCharacter(phone, "Renamed");
    runDuringPush(phone, () => phone.store.clear());
    await expect(phone.runCycle()).rejects.toThrow(CancelledError);

    await phone.startApp();
    await phone.engine.setEnabled(true);
    await runCycles(phone, laptop);

    expect(await laptop.readRecords()).toHaveLength(4);
    expect(await phone.readRecords()).toEqual(await laptop.readRecords());
  });

  test("a device away past the tombstones drops deleted records and keeps unsent ones", async () => {
    await deleteCharacter(phone.library, characterId);
    await phone.runCycle();
    await createCharacter(laptop, "Unsent");
    network.time += 31 * DAY_MS;
    network.server.purgeExpiredTombstones();

    await runCycles(laptop, phone);

    expect(await laptop.readCharacterNames()).toEqual(["Unsent"]);
    expect(await laptop.readRecords()).toEqual(await phone.readRecords());
  });

  test("deleting the cloud copy turns sync off everywhere and keeps the data", async () => {
    await renameCharacter(laptop, "Renamed");

    await phone.engine.deleteCloudCopy();
    await laptop.runCycle();

    for (const device of [phone, laptop]) {
      expect(await device.engine.states.getAll()).toMatchObject([{ mode: "cloudCopyDeleted" }]);
      expect(await device.readRecords()).toHaveLength(4);
    }
    expect(network.server.records.size).toBe(0);
  });

  test("turning sync on after the cloud copy was deleted uploads everything", async () => {
    await laptop.engine.setEnabled(false);
    await phone.engine.deleteCloudCopy();

    await laptop.engine.setEnabled(true);
    await laptop.runCycle();

    expect(network.server.records.size).toBe(4);
  });

  test("an account that inherits the device's data starts with sync off", async () => {
    await phone.startApp("later-account");

    await expect(phone.runCycle()).rejects.toThrow(CancelledError);
  });
});

describe("avatars", () => {
  const bytes = Uint8Array.of(1, 2, 3);

  test("a shared avatar is uploaded once, downloaded, and removed with its last user", async () => {
    const avatarId = await phone.library.images.add(bytes);
    const first = await createCharacter(phone, "First", { avatarId });
    await phone.runCycle();
    const second = await createCharacter(phone, "Second", { avatarId });
    await runCycles(phone, laptop);
    expect(phone.getRequests("uploadAvatar")).toHaveLength(1);
    expect(await laptop.files.read(avatarId)).toEqual(bytes);

    for (const { id } of [first, second]) await deleteCharacter(phone.library, id);
    await runCycles(phone, laptop);

    expect(await laptop.files.read(avatarId)).toBeUndefined();
  });

  test("a character syncs without its invalid avatar", async () => {
    const avatarId = await phone.library.images.add(new Uint8Array());
    await createCharacter(phone, "Blurred", { avatarId });

    await runCycles(phone, laptop);

    expect(await laptop.readCharacterNames()).toContain("Blurred");
    expect(await readRejections(phone)).toMatchObject([{ reason: "avatarInvalid" }]);
  });
});

describe("validation of pulled records", () => {
  const data = JSON.stringify({ id: "a", updatedAt: 1 });
  const record = { key: "record/persona/a", data, updatedAt: 1, schemaVersion: 1, avatarId: null };

  test.each([
    { key: "draft/a" },
    { key: "record/lorebook/a" },
    { key: "record/persona/b" },
    { data: "null" },
    { data: "{" }
  ])("%j is skipped", async fields => {
    const invalid = { ...record, ...fields };
    network.server.storeRecord(invalid);

    await phone.runCycle();

    expect(await phone.store.get(invalid.key)).toBeUndefined();
  });

  test("a newer schema version stops every cycle before anything is stored", async () => {
    network.server.storeRecord({ ...record, schemaVersion: 99 });

    await expect(phone.runCycle()).rejects.toThrow(NewerSchemaError);
    await expect(phone.runCycle()).rejects.toThrow(NewerSchemaError);
    expect(await phone.store.get(record.key)).toBeUndefined();
  });
});
