import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { BONN_CODES, type BonnCode } from '@/quantify/codes';
import { findOverflowIndex } from '@/quantify/coverage';
import { formatCodeName } from '@/quantify/figures';
import { useBinding } from '@/records/hooks/useBinding';
import { NumberField } from '@/ui/fields/NumberField';
import { Rows } from '@/ui/Group';

import { CodeSample } from './CodeSample';
import { CoverageBar } from './CoverageBar';

type Props = { path: string; testID: string };

function CoverageField({ path, testID, code }: Props & { code: BonnCode }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const index = code - 1;
  const binding = useBinding(`${path}.${index}.coveragePct`, `${testID}.${index}.coveragePct`);
  // The overflow is shown as it is typed, without waiting for the field to lose focus.
  const isOverflowing = useWatch({
    name: path,
    compute: (codes = []) => findOverflowIndex(codes) === index,
  });
  const name = formatCodeName(code, formatter);
  return (
    <NumberField
      binding={isOverflowing ? { ...binding, problem: { key: 'coverageExceeded' } } : binding}
      label={name}
      accessibleName={`${t('quantify.coverageShort')} ${name}`}
      detail={t(`quantify.codes.${code}.look`)}
      leading={<CodeSample code={code} />}
      unitSymbol="%"
      placeholder="0"
      controlWidth={88}
    />
  );
}

export function CoverageFields({ path, testID, title }: Props & { title: string }) {
  return (
    <Rows>
      <CoverageBar path={path} testID={`${testID}.total`} title={title} />
      {BONN_CODES.map(({ code }) => (
        <CoverageField key={code} path={path} testID={testID} code={code} />
      ))}
    </Rows>
  );
}
