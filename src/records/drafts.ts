import { proxy } from 'valtio/vanilla';

import { isPlainObject } from '@/device/jsonFile';
import type { StoreDefinition } from '@/device/persistentStore';

import { isKindName, type KindName } from './kindName';

/** The content of an editor's fields, valid or not. */
export type DraftValues = { name: string; [field: string]: unknown };

/** The unsaved content of the editor of record `id`. */
export type Draft = { id: string; kindName: KindName; values: DraftValues };

function isDraft(data: unknown): data is Draft {
  return (
    isPlainObject(data) &&
    typeof data.id === 'string' &&
    isKindName(data.kindName) &&
    isPlainObject(data.values) &&
    typeof data.values.name === 'string'
  );
}

export const DRAFTS_STORE: StoreDefinition<Draft[]> = {
  name: 'drafts',
  initialValue: [],
  async decode(data) {
    return Array.isArray(data)
      ? { value: data.filter(isDraft), isComplete: data.every(isDraft) }
      : null;
  },
};

/** The ids of the mounted editors, whose drafts need no offer to resume. */
export const openEditorState = proxy<{ ids: string[] }>({ ids: [] });

/** Values for editors that are about to open already filled in, by record id. */
export const prefilledValues = new Map<string, DraftValues>();
