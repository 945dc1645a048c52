import { create } from 'zustand';

export const useReachability = create(() => ({
  requestsFail: false,
  socketDown: false,
  /** False from a launch or a lost socket until the server has next said how the account stands. */
  isCaughtUp: false,
}));

/** False while our server does not answer. What is on screen is then stale, and no order may be sent. */
export function useOnline(): boolean {
  return useReachability(({ requestsFail, socketDown }) => !requestsFail && !socketDown);
}
