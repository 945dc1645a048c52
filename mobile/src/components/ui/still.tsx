import { memo, type ReactNode } from 'react';

/** Keeps its content as last drawn while `isStill`, for what is out of sight and would follow every price. */
export const Still = memo(
  function Still({ children }: { isStill: boolean; children: ReactNode }) {
    return children;
  },
  (_, next) => next.isStill,
);
