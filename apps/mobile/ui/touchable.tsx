import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { notePointer, useIsSecondTap } from './second-tap';
import { sizes } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  /** It is meant to be tapped several times in a row, as a stepper is. Toggles always are. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TOGGLE_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** react-native-web presses on Space for buttons only; people expect it of toggles too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of all that can be tapped: thumb-sized, works by keyboard, ignores a double tap's second half. */
export function Touchable({
  role = 'button',
  onPress,
  repeats,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const isToggle = role === 'checkbox' || role === 'switch' || rest['aria-expanded'] !== undefined;
  const isSecondTap = useIsSecondTap(repeats ?? isToggle);
  const needsSpace = Platform.OS === 'web' && TOGGLE_ROLES.has(role) && !rest.disabled;
  return (
    <Pressable
      role={role}
      onPointerDown={notePointer}
      onPress={(event) => isSecondTap(event) || onPress()}
      {...(needsSpace ? pressOnSpace(onPress) : undefined)}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: '100%' },
  pressed: { opacity: 0.7, transform: [{ translateY: 1 }] },
});
