import { proxy, ref } from 'valtio';

import type { Tone } from '@/hooks/useColors';

import type { Action } from './Button';

export type Toast = { text: string; tone: Tone; action?: Action };

const DURATIONS_MS = { success: 2000, accent: 5000, warning: 5000, danger: 10_000 };

export const toastState = proxy<{ current: Toast | null }>({ current: null });

export function showToast(toast: Toast): void {
  toastState.current = ref(toast);
}

export function hideToast(): void {
  toastState.current = null;
}

export function getToastDurationMs({ tone }: Toast): number {
  return DURATIONS_MS[tone];
}
