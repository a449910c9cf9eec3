import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export type EditorCommands = {
  recordId: string;
  /** Resolves to whether the draft was valid. */
  calculateOutcome(): Promise<boolean>;
  /** Resolves to whether the record is on disk. */
  saveRecord(): Promise<boolean>;
};

export const EditorCommandsContext = createContext<EditorCommands | null>(null);

export function useEditorCommands(): EditorCommands {
  return useRequiredContext(EditorCommandsContext);
}
