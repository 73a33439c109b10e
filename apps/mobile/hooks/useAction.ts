import { useRef, useState } from 'react';
import { asFailure, type Failure } from '../stores/frame/failure';

export interface Action<Args extends unknown[], Result> {
  /** Never rejects: resolves to undefined on failure. A call made while one is running does nothing. */
  run: (...args: Args) => Promise<Result | undefined>;
  busy: boolean;
  failure: Failure | undefined;
  clearFailure: () => void;
}

/** The busy and failed states of a button that calls a store. */
export function useAction<Args extends unknown[], Result>(
  act: (...args: Args) => Promise<Result>,
): Action<Args, Result> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      return await act(...args);
    } catch (error) {
      setFailure(asFailure(error));
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure, clearFailure: () => setFailure(undefined) };
}
