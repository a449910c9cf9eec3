import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  detail?: string;
  tone?: 'text' | 'accent';
  testID: string;
  isExpanded: boolean;
  onPress: () => void;
};

/** A row that shows or hides what follows it. */
export function DisclosureRow({
  title,
  detail,
  tone = 'text',
  testID,
  isExpanded,
  onPress,
}: Props) {
  const { textFaint } = useColors();
  return (
    <Touchable
      aria-expanded={isExpanded}
      testID={testID}
      onPress={onPress}
      style={[layout.cell, layout.row]}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color={textFaint} size={18} />
      <View style={layout.fill}>
        <AppText variant="button" tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </Touchable>
  );
}
