import { DISPERSANT_KIND } from '@/dispersant/kind';
import { QUANTIFY_KIND } from '@/quantify/kind';
import type { RecordKind } from '@/records/kind';
import { TRAJECTORY_KIND } from '@/trajectory/kind';

/** Each kind follows the kinds that it links to, which an import relies on. */
export const RECORD_KINDS: RecordKind[] = [TRAJECTORY_KIND, QUANTIFY_KIND, DISPERSANT_KIND];
