import type { EventSource } from '../modules/transcoder/contract';

export interface EventEmitter<Events> {
  addListener: EventSource<Events>['addListener'];
  emit: <Name extends keyof Events>(eventName: Name, event: Events[Name]) => void;
}

/** Implements the contract's `EventSource` for the stand-ins, in Node and in the browser. */
export function createEventEmitter<Events>(): EventEmitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<(event: Events[Name]) => void> } = {};

  return {
    addListener: (eventName, listener) => {
      const listeners = (listenersByName[eventName] ??= new Set());
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (eventName, event) => {
      for (const listener of [...(listenersByName[eventName] ?? [])]) {
        listener(event);
      }
    },
  };
}
