export const KIND_NAMES = ['trajectory', 'quantify', 'dispersant'] as const;

/** Names a kind's route, its file and its translations. */
export type KindName = (typeof KIND_NAMES)[number];

export function isKindName(value: unknown): value is KindName {
  return KIND_NAMES.some((name) => name === value);
}
