/** Storage metadata. Timestamps are Unix milliseconds. */
export interface Entity {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** An entity before it is stored. */
export type Draft<T extends Entity> = Omit<T, keyof Entity>;

/** The remainder of an imported file that export restores. Only this package reads it. */
export type Extensions = Record<string, unknown>;

export type Role = "system" | "user" | "assistant";

export type GenerationType =
  "normal" | "continue" | "impersonate" | "swipe" | "regenerate" | "quiet";

export interface Named {
  /** The name shown in lists; unique within its kind. */
  name: string;
}

export interface Speaker extends Named {
  /** The name in prompts when `name` was suffixed or truncated on import; otherwise null. */
  promptName: string | null;
  /** The SHA-256 of the avatar image in the file store. */
  avatarId: string | null;
}

export function getPromptName(speaker: Pick<Speaker, "name" | "promptName">): string {
  return speaker.promptName ?? speaker.name;
}
