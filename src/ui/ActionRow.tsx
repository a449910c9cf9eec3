import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = Action & {
  icon: IconName;
  detail?: string;
  tone?: 'accent' | 'danger';
  isBusy?: boolean;
};

/** A row of a Group that performs an action. */
export function ActionRow({
  label,
  testID,
  onPress,
  icon,
  detail,
  tone = 'accent',
  isBusy,
}: Props) {
  const color = useColors()[tone];
  return (
    <Touchable
      testID={testID}
      onPress={() => onPress()}
      aria-busy={isBusy}
      style={[layout.cell, layout.row]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <View style={layout.fill}>
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </Touchable>
  );
}
