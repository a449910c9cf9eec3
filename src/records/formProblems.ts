import { get, set, type FieldError, type FieldErrors } from 'react-hook-form';
import type * as z from 'zod/mini';

import type { Problem, ProblemKey } from '@/i18n/problem';
import { isInvalidEntry } from '@/ui/fields/entry';

import type { DraftValues } from './drafts';

function convertIssue(issue: z.core.$ZodIssue, entry: unknown): Problem {
  if (isInvalidEntry(entry)) return { key: entry.error };
  switch (issue.code) {
    case 'too_small':
      return issue.inclusive
        ? { key: 'tooSmall', limit: Number(issue.minimum) }
        : { key: 'notAboveZero' };
    case 'too_big':
      return {
        key: issue.origin === 'string' ? 'tooLong' : 'tooLarge',
        limit: Number(issue.maximum),
      };
    case 'custom':
      // `addProblem` is the only source of custom issues in an input schema.
      return { key: issue.message as ProblemKey };
    default:
      return { key: 'required' };
  }
}

/** Returns the first problem of each field, by field path, in schema order. */
export function collectProblems(
  issues: z.core.$ZodIssue[] = [],
  values: DraftValues,
): Map<string, Problem> {
  const problems = new Map<string, Problem>();
  for (const issue of issues) {
    const path = issue.path.join('.');
    if (!problems.has(path)) problems.set(path, convertIssue(issue, get(values, path)));
  }
  return problems;
}

/** A form error holds the problem untranslated, so that it follows the language and the unit. */
export function encodeProblem({ key, limit }: Problem): FieldError {
  return { type: key, message: limit?.toString() };
}

export function decodeProblem({ type, message }: FieldError): Problem {
  return { key: type as ProblemKey, limit: message ? Number(message) : undefined };
}

export function createFormErrors(problems: Map<string, Problem>): FieldErrors {
  const errors: FieldErrors = {};
  problems.forEach((problem, path) => set(errors, path, encodeProblem(problem)));
  return errors;
}
