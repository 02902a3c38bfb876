import { useRef } from 'react';

/** Wraps `action` so that a call made while the previous one runs, as by a double tap, is ignored. */
export function useSingleFlight<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
): (...parameters: Parameters) => void {
  const isRunningRef = useRef(false);
  return (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action(...parameters).finally(() => {
      isRunningRef.current = false;
    });
  };
}
