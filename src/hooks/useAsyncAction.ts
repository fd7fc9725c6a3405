import { useRef, useState } from 'react';

/** Tracks the progress and error of `action`, and ignores calls while it is running. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });

  async function run(...actionArguments: Arguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isPending: true });
    try {
      await action(...actionArguments);
      setState({ isPending: false });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...state };
}
