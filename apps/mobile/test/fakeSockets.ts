import { EventEmitter } from "node:events";

/** The sockets that the app has open. A test delivers an event with `socket.emit(name)`. */
export const openSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  override off() {
    return this.removeAllListeners();
  }

  disconnect() {
    openSockets.delete(this);
  }
}

/** Replaces the `io` of socket.io-client. The socket never connects by itself. */
export function io() {
  const socket = new FakeSocket();
  openSockets.add(socket);
  return socket;
}
