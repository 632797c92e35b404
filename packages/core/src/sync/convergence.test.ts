import { createCharacterDraft, createChatDraft, getMessageText } from "@inkfern/formats";
import fc from "fast-check";
import { DAY_MS, runCycles, SyncNetwork, type SyncDevice } from "../../test/syncDevice";
import { BackendError } from "../api";
import { deleteCharacter, deleteChat } from "../storage";

const SEED = 20_270_110;

// Ids decide the order of pushes, so random ones would make a failing run irreproducible.
let mockIdCount = 0;
jest.mock("uuid", () => ({ v4: () => String((++mockIdCount * 7919) % 10_007).padStart(5, "0") }));

function pickItem<T extends { createdAt: number }>(items: readonly T[], choice: number) {
  return [...items].sort((a, b) => a.createdAt - b.createdAt)[choice % items.length];
}

async function pickMessage(device: SyncDevice, choice: number) {
  const chat = pickItem(await device.library.chats.list.getAll(), choice);
  const messages = chat && (await device.library.messages.getPageAfter(chat.id, { limit: 100 }));
  return pickItem(messages ?? [], choice);
}

function createSimulation(network: SyncNetwork) {
  /** The messages that no device deleted, directly or with their chat or character. */
  const expectedMessages = new Map<string, string>();
  const deletedIds = new Set<string>();
  const characterIdByChat = new Map<string, string>();
  const runningCycles: Promise<void>[] = [];

  function startCycle(device: SyncDevice) {
    const cycle = device.runCycle().catch(error => {
      if (!(error instanceof BackendError)) throw error;
    });
    runningCycles.push(cycle);
    return cycle;
  }

  const operations: Record<string, (device: SyncDevice, choice: number) => Promise<unknown>> = {
    async createChat({ library }, choice) {
      const avatarId = await library.images.add(Uint8Array.of(choice % 3));
      const character = await library.characters.create(
        createCharacterDraft({ name: `Character ${choice}`, avatarId })
      );
      const chat = await library.chats.create(createChatDraft({ characterId: character.id }));
      characterIdByChat.set(chat.id, character.id);
    },
    async renameCharacter({ library }, choice) {
      const character = pickItem(await library.characters.list.getAll(), choice);
      if (character) await library.characters.update(character.id, { name: `Name ${choice}` });
    },
    async deleteCharacter({ library }, choice) {
      const character = pickItem(await library.characters.list.getAll(), choice);
      if (!character) return;
      deletedIds.add(character.id);
      await deleteCharacter(library, character.id);
    },
    async deleteChat({ library }, choice) {
      const chat = pickItem(await library.chats.list.getAll(), choice);
      if (!chat) return;
      deletedIds.add(chat.id);
      await deleteChat(library, chat.id);
    },
    async appendMessage(device, choice) {
      const chat = pickItem(await device.library.chats.list.getAll(), choice);
      if (chat) expectedMessages.set((await device.appendMessage(chat.id, "Hello")).id, chat.id);
    },
    async editMessage(device, choice) {
      const message = await pickMessage(device, choice);
      const swipes = message && [{ text: getMessageText(message) + choice, reasoning: "" }];
      if (message) await device.library.messages.update(message, { swipes });
    },
    async deleteMessage(device, choice) {
      const message = await pickMessage(device, choice);
      if (!message) return;
      deletedIds.add(message.id);
      await device.library.messages.remove(message);
    },
    setDefaultPersona: ({ library }, choice) =>
      library.preferences.set("defaultPersonaId", String(choice)),
    async skewClock(device, choice) {
      device.clockSkew = (choice - 50) * 10 * DAY_MS;
    },
    async expireTombstones() {
      network.time += 31 * DAY_MS;
      network.server.purgeExpiredTombstones();
    },
    async restartApp(device) {
      await Promise.all(runningCycles);
      await device.startApp();
    },
    runCycle: startCycle,
    runConcurrentCycle: async device => void startCycle(device),
    runInterruptedCycle(device, choice) {
      device.interruptRequest(choice % 5, choice % 2 === 0);
      return startCycle(device);
    }
  };

  function getExpectedMessageIds() {
    return [...expectedMessages]
      .filter(([id, chatId]) =>
        [id, chatId, characterIdByChat.get(chatId)!].every(each => !deletedIds.has(each))
      )
      .map(([id]) => id);
  }

  return { operations, runningCycles, getExpectedMessageIds };
}

const FREQUENT_OPERATIONS = ["appendMessage", "appendMessage", "runCycle", "runCycle"];
const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(createSimulation(new SyncNetwork()).operations),
    ...FREQUENT_OPERATIONS
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(100)
});

test("three devices converge after random edits, disconnects, clock skew and lost requests", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: "max" }), async steps => {
      mockIdCount = 0;
      const network = new SyncNetwork();
      network.server.pageSize = 3;
      const devices = await Promise.all([0, 1, 2].map(() => network.addDevice()));
      const { operations, runningCycles, getExpectedMessageIds } = createSimulation(network);
      await operations.createChat(devices[0], 0);
      await runCycles(devices[0], devices[1]);

      for (const { name, deviceIndex, choice } of steps) {
        await operations[name](devices[deviceIndex], choice);
      }
      await Promise.all(runningCycles);
      for (const device of devices) device.interruptRequest(Infinity, false);
      await runCycles(...devices, ...devices, ...devices);

      const serverEntries = [...network.server.records.values()]
        .flatMap(({ key, data }) => (data === null ? [] : { key, value: data }))
        .sort((first, second) => (first.key < second.key ? -1 : 1));
      for (const device of devices) {
        expect(await device.readRecords()).toEqual(serverEntries);
        expect(await device.engine.journal.getAll()).toEqual([]);
      }
      const storedIds = serverEntries.map(({ value }) => JSON.parse(value).id);
      expect(storedIds).toEqual(expect.arrayContaining(getExpectedMessageIds()));
    }),
    { seed: SEED, numRuns: 200 }
  ));
