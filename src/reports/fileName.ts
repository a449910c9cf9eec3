import { removeAccents } from '@/measure/parsed';

const MAX_STEM_LENGTH = 60;
const LIGATURES: Record<string, string> = {
  œ: 'oe',
  Œ: 'OE',
  æ: 'ae',
  Æ: 'AE',
  ø: 'o',
  Ø: 'O',
  ß: 'ss',
};

/** Returns a file name of `A-Za-z0-9_-` only: `title`, then the export time, then `suffix`. */
export function createFileName(title: string, exportUtc: string, suffix: string): string {
  const stem = removeAccents(title)
    .replace(/[^\w]/g, (character) => LIGATURES[character] ?? '-')
    .replace(/-+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  const timestamp = exportUtc.slice(0, 16).replace(/[-:]/g, '');
  return `${stem || 'Sillage'}_${timestamp}Z${suffix}`;
}
