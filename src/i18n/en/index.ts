import { common } from './common';
import { convert } from './convert';
import { dispersant } from './dispersant';
import { fields } from './fields';
import { quantify } from './quantify';
import { records } from './records';
import { settings } from './settings';
import { trajectory } from './trajectory';
import { units } from './units';

export const en = {
  ...common,
  ...convert,
  ...dispersant,
  ...fields,
  ...quantify,
  ...records,
  ...settings,
  ...trajectory,
  ...units,
};
