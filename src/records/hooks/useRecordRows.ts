import { useEffect, useState } from 'react';

let loadedModule: typeof import('@/records/components/RecordRows') | undefined;

/**
 * Loads the list's rows on demand, because they bring in the gesture and animation libraries.
 * `React.lazy` would hold its fallback on screen for 300 ms.
 */
export function useRecordRows() {
  const [rowsModule, setRowsModule] = useState(loadedModule);
  useEffect(() => {
    void import('@/records/components/RecordRows').then((imported) => {
      loadedModule ??= imported;
      setRowsModule(loadedModule);
    });
  }, []);
  return rowsModule;
}
