import { shallow } from 'zustand/vanilla/shallow';

export type Stop = () => void;

interface Watched {
  subscribe: (listener: () => void) => Stop;
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** `useEffect` outside React: runs `effect` now, and whenever a store changes what `select` gives. */
export function watch<Value>(
  stores: Watched[],
  select: () => Value,
  effect: (value: Value) => Stop | undefined,
): Stop {
  let value = select();
  let stopEffect = effect(value);

  function update() {
    const next = select();
    if (shallow(next, value)) return;
    value = next;
    stopEffect?.();
    stopEffect = effect(value);
  }
  return stopAll(...stores.map((store) => store.subscribe(update)), () => stopEffect?.());
}
