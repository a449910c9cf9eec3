import { useColors } from '@/hooks/useColors';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { layout, MIN_TARGET } from './layout';
import { Touchable } from './Touchable';

type Props = Action & {
  icon: IconName;
  hasDisc?: boolean;
  isDisabled?: boolean;
  tone?: 'accent' | 'danger' | 'textFaint';
};

export function IconButton({
  label,
  testID,
  onPress,
  icon,
  hasDisc,
  isDisabled,
  tone = 'accent',
}: Props) {
  const colors = useColors();
  const disc = hasDisc && { backgroundColor: colors.inset, borderRadius: MIN_TARGET / 2 };
  return (
    <Touchable
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[layout.target, disc]}
    >
      <Icon name={icon} color={colors[tone]} />
    </Touchable>
  );
}
