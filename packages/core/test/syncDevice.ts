import { createMessageDraft, getMessageText } from "@inkfern/formats";
import { BackendError } from "../src/api";
import { RECORD_PREFIX, type Library } from "../src/storage";
import { SyncEngine, type SyncProgress } from "../src/sync";
import type { SyncApi } from "../src/sync/syncApi";
import { MemoryFileStore } from "./memoryFileStore";
import { MemoryKeyValueStore } from "./memoryKeyValueStore";
import { openMemoryLibrary } from "./memoryLibrary";
import { MemorySyncServer } from "./memorySyncServer";

export const DAY_MS = 86_400_000;

/** Runs `sendRequest`, or fails before or after it to simulate a lost request or response. */
type Interceptor = (method: keyof SyncApi, sendRequest: () => Promise<unknown>) => Promise<unknown>;

export class SyncDevice {
  library!: Library;
  engine!: SyncEngine;
  clockSkew = 0;
  interceptRequest: Interceptor = (_method, sendRequest) => sendRequest();
  readonly store = new MemoryKeyValueStore();
  readonly files = new MemoryFileStore();
  readonly requests: { method: string; argument: unknown }[] = [];
  readonly progressReports: SyncProgress[] = [];

  constructor(private readonly network: SyncNetwork) {}

  /** Opens the stored data anew, as after a restart. */
  async startApp(accountId = "account") {
    const getTime = () => this.network.getTime() + this.clockSkew;
    const api = new Proxy(this.network.server, {
      get: (server, method: keyof SyncApi) => (argument: never) => {
        this.requests.push({ method, argument });
        return this.interceptRequest(method, () => server[method](argument));
      }
    });
    this.library = await openMemoryLibrary({ store: this.store, files: this.files, getTime });
    this.engine = new SyncEngine({ library: this.library, api, accountId, getTime });
  }

  runCycle() {
    const { signal } = new AbortController();
    return this.engine.runCycle(signal, progress => this.progressReports.push(progress));
  }

  /** Fails the request after `successCount` others, once the server has handled it if `isHandled`. */
  interruptRequest(successCount: number, isHandled: boolean) {
    let remainingCount = successCount;
    this.interceptRequest = async (_method, sendRequest) => {
      if (remainingCount-- !== 0) return sendRequest();
      if (isHandled) await sendRequest();
      throw new BackendError("unreachable");
    };
  }

  appendMessage(chatId: string, text: string, status: "done" | "streaming" = "done") {
    const draft = createMessageDraft(text, { chatId, index: 0, role: "user", status });
    return this.library.messages.append(draft);
  }

  async readMessageTexts(chatId: string) {
    return (await this.library.messages.getPageAfter(chatId, { limit: 5000 })).map(getMessageText);
  }

  async readCharacterNames() {
    return (await this.library.characters.list.getAll()).map(({ name }) => name).sort();
  }

  readRecords() {
    return this.store.scan({ prefix: RECORD_PREFIX });
  }

  getRequests(method: keyof SyncApi) {
    return this.requests.filter(request => request.method === method).map(each => each.argument);
  }
}

/** One account's server and devices, on a clock that advances by 1 ms at each reading. */
export class SyncNetwork {
  time = Date.UTC(2027, 0, 1);
  readonly getTime = () => ++this.time;
  readonly server = new MemorySyncServer(this.getTime);

  async addDevice({ isEnabled = true } = {}) {
    const device = new SyncDevice(this);
    await device.startApp();
    if (isEnabled) await device.engine.setEnabled(true);
    return device;
  }
}

export async function runCycles(...devices: SyncDevice[]) {
  for (const device of devices) await device.runCycle();
}
