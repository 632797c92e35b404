import type { PickedFile } from "@inkfern/core/platform";
import { createStore } from "zustand";
import { defineAccountSingleton } from "../../session";

export const getImportStore = defineAccountSingleton(() =>
  createStore<{ files: PickedFile[] }>()(() => ({ files: [] }))
);
