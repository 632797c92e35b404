import type { Library } from "@inkfern/core/storage";
import { MemoryFileStore } from "@inkfern/core/test/memoryFileStore";
import { openMemoryLibrary } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";

/** Builds a library with `seed`, then copies it into the browser's IndexedDB for `namespace`. */
export async function seedDevice<T>(
  page: Page,
  namespace: string,
  seed: (library: Library) => Promise<T>
) {
  const fileStore = new MemoryFileStore();
  const library = await openMemoryLibrary({ files: fileStore });
  const result = await seed(library);
  const entriesJson = JSON.stringify(await library.store.scan({ prefix: "" }));
  const files = [...fileStore.files].map(([id, bytes]) => [
    id,
    Buffer.from(bytes).toString("base64")
  ]);

  await page.goto("/logo.svg");
  await page.evaluate(
    async ({ namespace, entriesJson, files }) => {
      const fillStore = (databaseName, storeName, options, rows) =>
        new Promise((resolve, reject) => {
          const request = indexedDB.open(`inkfern/${namespace}/${databaseName}`, 1);
          request.onupgradeneeded = () => request.result.createObjectStore(storeName, options);
          request.onerror = () => reject(request.error);
          request.onsuccess = () => {
            const transaction = request.result.transaction(storeName, "readwrite");
            for (const row of rows) transaction.objectStore(storeName).put(...row);
            transaction.oncomplete = () => resolve(request.result.close());
            transaction.onabort = () => reject(transaction.error);
          };
        });
      const entryRows = JSON.parse(entriesJson).map(entry => [entry]);
      const fileRows = files.map(([id, base64]) => [new Blob([Uint8Array.fromBase64(base64)]), id]);
      await fillStore("records", "entries", { keyPath: "key" }, entryRows);
      await fillStore("files", "files", {}, fileRows);
    },
    { namespace, entriesJson, files }
  );
  return result;
}
