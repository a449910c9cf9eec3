import { Fragment, useState, type ReactElement } from 'react';

import { useFormatter } from '@/hooks/useSettings';

import { DisclosureRow } from './DisclosureRow';
import { Group } from './Group';

const MAX_FLAT_ITEM_COUNT = 12;
const SECTION_SIZE = 10;

type Props<Item> = {
  items: Item[];
  /** Names the items, in the plural. */
  label: string;
  testID: string;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
  /** The section of this item opens whenever the index changes. */
  revealedIndex: number;
};

/** Renders `items`. A long list is cut into collapsible sections, to stay short and fast. */
export function LongList<Item>({ items, label, testID, renderItem, revealedIndex }: Props<Item>) {
  const { t } = useFormatter();
  const [choices, setChoices] = useState<Record<number, boolean>>({});
  const revealedSectionIndex = Math.floor(revealedIndex / SECTION_SIZE);
  const [previousIndex, setPreviousIndex] = useState(revealedIndex);
  if (revealedIndex !== previousIndex) {
    setPreviousIndex(revealedIndex);
    if (choices[revealedSectionIndex] === false) {
      setChoices({ ...choices, [revealedSectionIndex]: true });
    }
  }
  if (items.length <= MAX_FLAT_ITEM_COUNT) return items.map(renderItem);

  return Array.from({ length: Math.ceil(items.length / SECTION_SIZE) }, (_, sectionIndex) => {
    const firstIndex = sectionIndex * SECTION_SIZE;
    const sectionItems = items.slice(firstIndex, firstIndex + SECTION_SIZE);
    const isOpen = choices[sectionIndex] ?? sectionIndex === revealedSectionIndex;
    return (
      <Fragment key={sectionIndex}>
        <Group>
          <DisclosureRow
            title={t('common.section', {
              label,
              first: firstIndex + 1,
              last: firstIndex + sectionItems.length,
            })}
            tone="accent"
            testID={`${testID}.section.${sectionIndex}`}
            isExpanded={isOpen}
            onPress={() => setChoices({ ...choices, [sectionIndex]: !isOpen })}
          />
        </Group>
        {isOpen && sectionItems.map(renderItem)}
      </Fragment>
    );
  });
}
