import { create } from 'zustand';

export const useReachability = create(() => ({
  requestsFail: false,
  socketDown: false,
  /** False from launch until the socket first connects, while only the last launch's data is at hand. */
  hasLinked: false,
}));

/** False while our server does not answer. What is on screen is then stale, and no order may be sent. */
export function useOnline(): boolean {
  return useReachability(({ requestsFail, socketDown }) => !requestsFail && !socketDown);
}
