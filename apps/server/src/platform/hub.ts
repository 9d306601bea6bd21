import { EventEmitter } from 'node:events';

/** A kind of live signal. A signal is JSON under 7 KB, which is what PostgreSQL can relay. */
export interface Channel<Signal> {
  name: string;
  /** What listeners get when signals from other servers may have been missed: "look again". */
  afterGap?: Signal;
  /** Never set: it carries the type. */
  signal?: Signal;
}

export type Delivery = [topic: string, signal: unknown];

export const topicOf = (channel: Channel<unknown>, key: string) => `${channel.name}:${key}`;

/** Carries signals from a commit to this process's sockets. A `Write` publishes them. */
export interface Hub {
  deliver(delivery: Delivery): void;
  announceGap(): void;
  /** On this server only. */
  hasSubscribers(channel: Channel<unknown>, key: string): boolean;
  /** Returns the function that unsubscribes. */
  subscribe<Signal>(
    channel: Channel<Signal>,
    key: string,
    listener: (signal: Signal) => void,
  ): () => void;
}

export function createHub(): Hub {
  const emitter = new EventEmitter().setMaxListeners(0);
  const onGap = new Set<() => void>();
  return {
    deliver: ([topic, signal]) => void emitter.emit(topic, signal),
    announceGap() {
      for (const lookAgain of onGap) lookAgain();
    },
    hasSubscribers: (channel, key) => emitter.listenerCount(topicOf(channel, key)) > 0,
    subscribe(channel, key, listener) {
      const topic = topicOf(channel, key);
      const lookAgain = () => channel.afterGap !== undefined && listener(channel.afterGap);
      emitter.on(topic, listener);
      onGap.add(lookAgain);
      return () => {
        emitter.off(topic, listener);
        onGap.delete(lookAgain);
      };
    },
  };
}
