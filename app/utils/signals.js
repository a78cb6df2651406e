import { shallowEqual } from "react-redux";

/**
 * A value that changes outside React. `subscribe` returns the function that stops listening.
 * @template T
 * @typedef {{get: () => T, subscribe: (listener: () => void) => () => void}} Signal
 */

export function createSignal(initial) {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** It has no value, and never will. */
export const NO_SIGNAL = { get: () => undefined, subscribe: () => () => {} };

/**
 * `derive(source.get())`, worked out when it is asked for. A result whose members are those of the
 * last one keeps its identity, so that nothing derived from it is worked out again.
 */
export function deriveSignal(source, derive) {
  let last = null;
  return {
    subscribe: source.subscribe,
    get() {
      const input = source.get();
      if (!last || input !== last.input) {
        const value = derive(input);
        last = { input, value: shallowEqual(value, last?.value) ? last?.value : value };
      }
      return last.value;
    },
  };
}

/** A signal of the values of several, as a list. */
export function joinSignals(...signals) {
  let last = null;
  return {
    subscribe(listener) {
      const stops = signals.map((signal) => signal.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    get() {
      const values = signals.map((signal) => signal.get());
      if (!shallowEqual(values, last)) last = values;
      return last;
    },
  };
}

/** The same signal, whose listeners hear of a change at once, and then together every `everyMs`. */
export function pacedSignal(source, everyMs) {
  const listeners = new Set();
  let stop = null;
  let timer = null;
  function report() {
    const reported = source.get();
    timer = setTimeout(() => {
      timer = null;
      if (source.get() !== reported) report();
    }, everyMs);
    listeners.forEach((listener) => listener());
  }
  return {
    get: source.get,
    subscribe(listener) {
      listeners.add(listener);
      stop ??= source.subscribe(() => timer ?? report());
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stop();
        clearTimeout(timer);
        stop = timer = null;
      };
    },
  };
}

/** The same signal, whose listeners hear of a change only once it has held still for `restMs`. */
export const restedSignal = (source, restMs) => ({
  get: source.get,
  subscribe(listener) {
    let timer = null;
    const stop = source.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(listener, restMs);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  },
});
