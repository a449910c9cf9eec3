import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { BaseInput, BaseOutcome, RecordKind } from '@/records/kind';

import { useDraftListener, type DraftForm } from './useDraftForm';

/** Lets a keystroke be painted before the figures that follow it. */
const FOLLOW_DELAY_MS = 80;

/** Identifies the inputs that a calculation depends on. */
function getSignature(input: BaseInput | undefined): string | null {
  return input ? JSON.stringify({ ...input, name: null, isExercise: null, notes: null }) : null;
}

type Options = {
  /** Whether the editor opens with its outcome shown. */
  startsCalculated: boolean;
  /** Whether a valid edit recalculates the outcome instead of clearing it. */
  followsEdits: boolean;
};

/** Holds the outcome on screen, and never lets it outlive the inputs that it came from. */
export function useOutcome<Input extends BaseInput, Outcome extends BaseOutcome>(
  kind: RecordKind<Input, Outcome>,
  form: DraftForm,
  { startsCalculated, followsEdits }: Options,
) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const currentSignature = useRef<string | null>(null);
  const isFollowing = useRef(false);
  const followTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const parseDraft = () => kind.inputSchema.safeParse(form.getValues()).data;

  /** `scheduleRender` lets an outcome that follows typing render at a lower priority. */
  async function showOutcome(input: Input, scheduleRender = (render: () => void) => render()) {
    const signature = getSignature(input);
    currentSignature.current = signature;
    isFollowing.current = followsEdits;
    const calculated = await kind.calculate(input);
    if (currentSignature.current === signature) scheduleRender(() => setOutcome(calculated));
  }

  function updateOutcome() {
    const input = parseDraft();
    if (getSignature(input) === currentSignature.current) return;
    if (input && isFollowing.current) {
      void showOutcome(input, startTransition);
      return;
    }
    currentSignature.current = null;
    setOutcome(null);
  }

  useDraftListener(form, () => {
    clearTimeout(followTimer.current);
    if (isFollowing.current) followTimer.current = setTimeout(updateOutcome, FOLLOW_DELAY_MS);
    else if (currentSignature.current !== null) updateOutcome();
  });
  useEffect(() => () => clearTimeout(followTimer.current), []);

  const showInitialOutcome = useEffectEvent(() => {
    const input = parseDraft();
    if (startsCalculated && input) void showOutcome(input, startTransition);
  });
  useEffect(() => showInitialOutcome(), []);

  return { outcome, showOutcome, isCalculated: () => currentSignature.current !== null };
}
