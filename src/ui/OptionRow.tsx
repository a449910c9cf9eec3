import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Action & { detail?: string; isSelected?: boolean };

/** One option of a list. With `isSelected` defined, it is a radio button. */
export function OptionRow({ label, detail, testID, onPress, isSelected }: Props) {
  const colors = useColors();
  const isRadio = isSelected !== undefined;
  const unselectedIcon = isRadio ? 'ellipse-outline' : 'chevron-forward';
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      testID={testID}
      onPress={() => onPress()}
      style={[layout.cell, layout.row]}
    >
      <View style={layout.fill}>
        <AppText variant="strong" tone={isSelected ? 'accent' : 'text'}>
          {label}
        </AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : unselectedIcon}
        color={isSelected ? colors.accent : colors.textFaint}
      />
    </Touchable>
  );
}
