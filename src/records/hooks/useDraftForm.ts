import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod/mini';

import { useFormatter } from '@/hooks/useSettings';
import type { DraftValues } from '@/records/drafts';
import { collectProblems, createFormErrors, encodeProblem } from '@/records/formProblems';
import { hideToast, showToast } from '@/ui/toast';

export type DraftForm = UseFormReturn<DraftValues>;

/** Calls `listener` after each change of the draft, without rendering the caller. */
export function useDraftListener<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  listener: () => void,
): void {
  const onChange = useEffectEvent(listener);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => onChange() }),
    [subscribe],
  );
}

/** Holds an editor's draft, and shows the problems that `schema` finds at their fields. */
export function useDraftForm<Input extends object>(
  schema: z.ZodMiniType<Input>,
  initialValues: DraftValues,
) {
  const { t } = useFormatter();
  const problemPaths = useRef<string[]>([]);

  function findProblems(values: DraftValues) {
    const problems = collectProblems(schema.safeParse(values).error?.issues, values);
    problemPaths.current = [...problems.keys()];
    return problems;
  }

  const form = useForm<DraftValues>({
    defaultValues: initialValues as { name: string },
    mode: 'onBlur',
    reValidateMode: 'onBlur',
    shouldFocusError: false,
    resolver: (values) => ({ values: {}, errors: createFormErrors(findProblems(values)) }),
  });

  // A shown error follows each keystroke, also when its cause is in another field.
  useDraftListener(form, () => {
    const shownPaths = problemPaths.current.filter((path) => form.getFieldState(path).invalid);
    if (shownPaths.length === 0) return;
    const problems = findProblems(form.getValues());
    for (const path of shownPaths) {
      const problem = problems.get(path);
      if (!problem) form.clearErrors(path);
      else if (problem.key !== form.getFieldState(path).error?.type) {
        form.setError(path, encodeProblem(problem));
      }
    }
  });

  /** A schema may sort rows or drop blank ones. The form then shows them as they are used. */
  function showParsedRows(input: Input) {
    for (const [path, rows] of Object.entries(input)) {
      const isRewritten =
        Array.isArray(rows) && JSON.stringify(rows) !== JSON.stringify(form.getValues(path));
      if (isRewritten) form.setValue(path, rows);
    }
  }

  /** Resolves to the parsed input; or shows every problem, focuses the first and resolves to null. */
  async function validateDraft(): Promise<Input | null> {
    Keyboard.dismiss();
    const { data: input } = schema.safeParse(form.getValues());
    if (input) {
      showParsedRows(input);
      hideToast();
      return input;
    }
    await form.trigger();
    showToast({ tone: 'warning', text: t('editor.checkFields') });
    // A collapsed row mounts its fields only after it has rendered its error.
    const [firstPath = ''] = problemPaths.current;
    setTimeout(() => form.setFocus(firstPath));
    return null;
  }

  return { form, validateDraft };
}
