import { use } from 'react';
import { Keyboard } from 'react-native';
import { proxy, ref } from 'valtio';

import type { ModuleName } from '@/hooks/palettes';
import { ModuleContext } from '@/hooks/useColors';

export type DialogOption<Value> = {
  value: Value;
  label: string;
  testID: string;
  detail?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
};

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  /** Without a layout, the options are buttons. */
  layout?: 'list' | 'grid';
  /** A dismiss button is always added. */
  options: DialogOption<Value>[];
};

export type OpenDialog = DialogRequest<unknown> & {
  module: ModuleName;
  /** `optionIndex` is -1 on dismissal. */
  close(optionIndex: number): void;
};

export const dialogState = proxy<{ current: OpenDialog | null }>({ current: null });

/** Returns a function that opens the dialog and resolves to the chosen value, or to null. */
export function useDialog() {
  const module = use(ModuleContext);
  return function showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null> {
    return openDialog(module, request);
  };
}

type Confirmation = { title: string; message?: string; confirmLabel: string };

/** Returns a function that asks before a destructive action, and resolves to the answer. */
export function useConfirmation() {
  const showDialog = useDialog();
  return async function confirmAction({ confirmLabel, ...request }: Confirmation) {
    const option = {
      value: true,
      label: confirmLabel,
      testID: 'action.confirm',
      isDestructive: true,
    };
    return (await showDialog({ ...request, options: [option] })) ?? false;
  };
}

function openDialog<Value>(
  module: ModuleName,
  request: DialogRequest<Value>,
): Promise<Value | null> {
  Keyboard.dismiss();
  dialogState.current?.close(-1);
  return new Promise((resolve) => {
    const dialog = ref<OpenDialog>({
      ...request,
      module,
      close(optionIndex) {
        resolve(request.options[optionIndex]?.value ?? null);
        // iOS cannot present a modal while one is closing, so a follow-up dialog reuses this one.
        setTimeout(() => {
          if (dialogState.current === dialog) dialogState.current = null;
        });
      },
    });
    dialogState.current = dialog;
  });
}
