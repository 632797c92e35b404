import { unavailableBilling } from "@inkfern/core/platform";
import type { AppServices, FileContent, OutgoingFile, PickedFile } from "@inkfern/core/platform";
import { identityImageResizer, MemoryFileStore } from "@inkfern/core/test/memoryFileStore";
import { MemoryKeyValueStore } from "@inkfern/core/test/memoryKeyValueStore";

export { createPickedFile } from "@inkfern/core/test/importHarness";

async function readContent(content: FileContent) {
  if (typeof content === "string" || content instanceof Uint8Array) return Buffer.from(content);
  let text = "";
  for await (const part of content) text += part;
  return Buffer.from(text);
}

function memoizeByNamespace<T>(createStore: () => T) {
  const stores = new Map<string, T>();
  return (namespace: string) => {
    if (!stores.has(namespace)) stores.set(namespace, createStore());
    return stores.get(namespace)!;
  };
}

/** In-memory host services, and `device`, which controls and observes them. */
export function createMemoryServices() {
  const networkListeners = new Set<() => void>();
  const device = {
    secrets: new Map<string, string>(),
    /** What the next file picker returns. */
    filesToPick: [] as PickedFile[],
    /** Shared files, and the entries of shared archives. */
    sharedFiles: [] as { name: string; content: Buffer }[],
    clipboardText: "",
    isOnline: true,
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      for (const listener of networkListeners) listener();
    }
  };

  async function shareFile({ name, content }: OutgoingFile) {
    device.sharedFiles.push({ name, content: await readContent(content) });
    return "shared" as const;
  }

  const services: AppServices = {
    apiBaseUrl: "https://api.inkfern.test",
    openKeyValueStore: memoizeByNamespace(() => new MemoryKeyValueStore()),
    openFileStore: memoizeByNamespace(() => new MemoryFileStore()),
    secretStore: {
      read: async name => device.secrets.get(name),
      write: async (name, secret) => void device.secrets.set(name, secret),
      remove: async name => void device.secrets.delete(name)
    },
    filePicker: {
      pickFiles: async () => device.filesToPick.splice(0),
      subscribeToDrops: () => () => undefined
    },
    shareSheet: { shareFile },
    zipArchiver: {
      async shareArchive(_name, files) {
        for await (const file of files) await shareFile(file);
        return "shared";
      }
    },
    imageResizer: identityImageResizer,
    networkStatus: {
      isOnline: () => device.isOnline,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => void networkListeners.delete(listener);
      }
    },
    haptics: { trigger: jest.fn() },
    clipboard: { writeText: async text => void (device.clipboardText = text) },
    billing: unavailableBilling
  };
  return { services, device };
}
