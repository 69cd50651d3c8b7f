import { EventEmitter } from 'node:events';
import type { PingAnswer, PingInput, ServerMessages } from '@frostlane/core';

/** As much of a Socket.IO client as the app uses. It hears only what a test plays. */
export class ScriptedSocket {
  connected = false;
  readonly active = true;
  readonly volatile = this;
  readonly pings: PingInput[] = [];
  private readonly events = new EventEmitter();

  play<Name extends keyof ServerMessages>(name: Name, message: ServerMessages[Name]): void {
    if (this.connected) this.events.emit(name, message);
  }

  connect(): this {
    queueMicrotask(() => {
      this.connected = true;
      this.events.emit('connect');
    });
    return this;
  }

  disconnect(): this {
    this.connected = false;
    return this;
  }

  on(name: string, listener: (message: unknown) => void): this {
    this.events.on(name, listener);
    return this;
  }

  off(name?: string, listener?: (message: unknown) => void): this {
    if (name && listener) this.events.off(name, listener);
    else this.events.removeAllListeners();
    return this;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(_name: 'ping', ping: PingInput): Promise<PingAnswer> {
    this.pings.push(ping);
    return { outcome: 'taken' };
  }
}
