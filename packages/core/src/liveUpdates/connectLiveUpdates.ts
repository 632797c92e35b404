import { io } from "socket.io-client";

const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveUpdateOptions {
  baseUrl: string;
  token: string;
  onWalletChanged: () => void;
  onSyncChanged: () => void;
  /** The server refused the socket, for example because the session was revoked. */
  onRefused: () => void;
}

/**
 * Events are not replayed, so every connection reports both changes.
 * Returns the function that disconnects.
 */
export function connectLiveUpdates(options: LiveUpdateOptions): () => void {
  const { baseUrl, token, onWalletChanged, onSyncChanged, onRefused } = options;
  // Socket.IO would read the path of `baseUrl` as a namespace.
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO reconnects by itself only after a transport failure, which leaves it `active`. */
  function scheduleReconnect(): void {
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
  }

  socket.on("wallet_changed", onWalletChanged).on("connect", onWalletChanged);
  socket.on("sync_changed", onSyncChanged).on("connect", onSyncChanged);
  socket.on("disconnect", scheduleReconnect).on("connect_error", () => {
    scheduleReconnect();
    if (!socket.active) onRefused();
  });
  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
