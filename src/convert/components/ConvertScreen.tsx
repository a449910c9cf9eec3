import { useState, type PropsWithChildren } from 'react';

import { useFormatter } from '@/hooks/useSettings';
import { useConversion } from '@/convert/hooks/useConversion';
import type { Position } from '@/measure/position';
import { Deferred } from '@/ui/Deferred';
import { PositionTextField } from '@/ui/fields/PositionTextField';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { SplitColumns } from '@/ui/SplitColumns';

import { CategoryPicker, type Topic } from './CategoryPicker';
import { ConversionCard } from './ConversionCard';
import { PositionFormats } from './PositionFormats';
import { UnitTable } from './UnitTable';

/** `children` are notices, shown above the converter. */
export function ConvertScreen({ children }: PropsWithChildren) {
  const { t } = useFormatter();
  const [topic, setTopic] = useState<Topic>('distance');
  const [position, setPosition] = useState<Position | null>(null);
  const isPosition = topic === 'position';
  const conversion = useConversion(isPosition ? 'distance' : topic);
  // The position field starts empty each time it is shown.
  if (!isPosition && position) setPosition(null);

  return (
    <Screen title={t('tabs.convert')} isSplit>
      <SplitColumns
        inputs={
          <>
            <Deferred>{children}</Deferred>
            <CategoryPicker topic={topic} onChange={setTopic} />
            {isPosition ? (
              <Group footer={t('convert.positionHelp')}>
                <PositionTextField testID="convert.position" onChange={setPosition} />
              </Group>
            ) : (
              <ConversionCard conversion={conversion} />
            )}
          </>
        }
        results={
          isPosition ? (
            <PositionFormats position={position} />
          ) : (
            <Deferred>
              <UnitTable conversion={conversion} />
            </Deferred>
          )
        }
      />
    </Screen>
  );
}
