import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

import { useCardStyle } from './card';
import { Icon, type IconName } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';

type IconButtonProps = Omit<PressableScaleProps, 'children'> & {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  color?: ColorName;
  /** Omits the fill and border, for use inside a card. */
  isPlain?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  isPlain = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const cardStyle = useCardStyle();

  return (
    <PressableScale
      aria-label={label}
      {...pressableProps}
      style={[!isPlain && cardStyle, styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconButton,
  },
});
