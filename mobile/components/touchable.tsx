import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** All that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
        style,
        pressed && { opacity: 0.6 },
      ]}
      {...pressable}
    />
  );
}
