import { useRef, useState } from 'react';
import { type Failure, failureOf } from '@/store/api/failure';

export interface Task {
  /** Resolves to undefined if the work failed, or if other work was still running. */
  run: <Result>(work: () => Promise<Result>) => Promise<Result | undefined>;
  busy: boolean;
  failure: Failure | null;
  setFailure: (failure: Failure | null) => void;
}

/** Work of several steps behind one button. A second tap is ignored, even before the button shows as busy. */
export function useTask(): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const run: Task['run'] = async (work) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setFailure(null);
    const result = await work().catch((error: unknown) => void setFailure(failureOf(error)));
    running.current = false;
    setBusy(false);
    return result;
  };
  return { run, busy, failure, setFailure };
}
