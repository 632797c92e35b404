/** Secure storage, bound to this device and excluded from backups. */
export interface SecretStore {
  read(name: string): Promise<string | undefined>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface Haptics {
  trigger(feedback: "selection" | "impact" | "success"): void;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
}
