import { en } from '@/i18n/en';
import { fr } from '@/i18n/fr';
import { selectLanguage } from '@/i18n/translate';

import { ENGLISH, FRENCH } from '../support/inputs';

function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(translations: object) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(fr)).toStrictEqual(listPlaceholders(en));
});

it('never breaks a French line before a punctuation mark', () => {
  expect(listTexts(fr).filter(([, text]) => / [:;?!%»]|« /.test(text))).toEqual([]);
});

it('treats 0 as singular in French only', () => {
  expect([FRENCH, ENGLISH].map(({ t }) => t('quantify.slickCount', { count: 0 }))).toEqual([
    '0 nappe',
    '0 slicks',
  ]);
});

it('does not interpret a name as a placeholder or a nested key', () => {
  const name = '{{value}} $t(common.save) $& $1';
  expect(ENGLISH.t('common.labelled', { label: name, value: name })).toBe(`${name}: ${name}`);
});

it('picks the first device language that it speaks, else English', () => {
  expect([['de', 'fr', 'en'], ['de']].map(selectLanguage)).toEqual(['fr', 'en']);
});
