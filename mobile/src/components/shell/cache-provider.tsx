import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { keepCacheSaved, queryClient, restoreCache } from '@/api/cache';

const HEAD_START_MS = 50;

/** The first frame is drawn from saved answers. Until it is, reads and the socket are held back as "restoring". */
export function CacheProvider({ children }: { children: ReactNode }): ReactElement {
  useState(restoreCache);
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => keepCacheSaved(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={!isDrawn}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
