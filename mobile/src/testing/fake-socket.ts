import { EventEmitter } from 'node:events';

import { socketEvents, type SocketEvent, type SocketEventName } from '@risk-guardian/core/wire';

/** An in-process stand-in for the server's socket, with the same event names. */
class FakeSocket {
  private readonly heard = new EventEmitter();
  connected = false;
  active = true;
  sequence = 0;
  /** What the app emitted, as `[name, payload]`. */
  readonly sent: unknown[][] = [];

  on = (name, listener) => this.heard.on(name, listener);
  removeAllListeners = () => this.heard.removeAllListeners();
  emit = (name, payload) => this.sent.push([name, payload]);

  connect() {
    this.connected = true;
    this.heard.emit('connect');
  }

  disconnect() {
    this.connected = false;
    this.heard.emit('disconnect');
  }

  refuse(message: string) {
    this.active = false;
    this.heard.emit('connect_error', new Error(message));
  }

  /** Sends an event as the server would, numbered next in turn. */
  deliver<Name extends SocketEventName>(name: Name, event: Omit<SocketEvent<Name>, 'sequence'>) {
    const sequence = name === 'notification' ? undefined : ++this.sequence;
    this.heard.emit(name, socketEvents[name].encode({ sequence, ...event }));
  }
}

let latest: FakeSocket;

export function openFakeSocket() {
  const socket = (latest = new FakeSocket());
  void Promise.resolve().then(() => socket.connect());
  return socket;
}

export const fakeSocket = () => latest;
