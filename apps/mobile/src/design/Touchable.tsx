import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button-role `Pressable` with the app's pressed and disabled feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
        style,
      ]}
      {...props}
    />
  );
}
