export const KIND_NAMES = ['trajectory', 'quantify', 'dispersant'] as const;

/** Names a kind's route, its file and its translations. */
export type KindName = (typeof KIND_NAMES)[number];
