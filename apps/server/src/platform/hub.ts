import { EventEmitter } from 'node:events';

/** A kind of live signal. A signal is small JSON that says what to look at, not the data itself. */
export interface Channel<Signal> {
  name: string;
  /** What listeners get when signals from other servers may have been missed: "look again". */
  afterGap?: Signal;
  /** Never set: it carries the type. */
  signal?: Signal;
}

/** Carries signals from a commit to the sockets that wait for it. */
export interface Hub {
  publish<Signal>(channel: Channel<Signal>, key: string, signal: Signal): void;
  /** Returns the function that unsubscribes. */
  subscribe<Signal>(
    channel: Channel<Signal>,
    key: string,
    listener: (signal: Signal) => void,
  ): () => void;
}

export function createLocalHub(): Hub {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (channel, key, signal) => void emitter.emit(`${channel.name}:${key}`, signal),
    subscribe(channel, key, listener) {
      const topic = `${channel.name}:${key}`;
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
  };
}
