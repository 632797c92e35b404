import { LiveList } from "@inkfern/core/storage";
import type { Character, Draft } from "@inkfern/formats";
import { defineAccountSingleton } from "../../session";

const DRAFT_KEY = "generated-character";

/** The last generated character. It cost gems, so it stays on the device until it is saved. */
export const getGeneratedDraftStore = defineAccountSingleton(({ library: { database } }) => ({
  /** Holds one draft or none. */
  list: new LiveList<Draft<Character>>(database, DRAFT_KEY),
  save: (draft: Draft<Character> | null) => database.write(() => [{ key: DRAFT_KEY, value: draft }])
}));
