import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Mounts `children` after the first frame, so that the rest is painted sooner. */
export function Deferred({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted && children;
}
