import { useEffect, useState } from 'react';

/** Runs `load`, a stable function, on mounting and on `retry`. The result is undefined while the first run is under way. */
export function useAsync<Result>(load: () => Promise<Result>): [Result | undefined, () => void] {
  const [run, setRun] = useState(0);
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    let isCurrent = true;
    void load().then((value) => isCurrent && setResult(() => value));
    return () => {
      isCurrent = false;
    };
  }, [load, run]);
  return [result, () => setRun((count) => count + 1)];
}
