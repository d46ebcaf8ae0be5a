import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from './theme';
import { showErrorToast } from './toast';

/** While a returned promise is pending, further presses are ignored. A rejection is shown to the user. */
export type PressHandler = () => unknown;

/** Shows the rejection of a PressHandler. */
export const PressErrorContext = createContext(showErrorToast);

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of every control: a large enough target that shows the press and runs one action at a time. */
export function Touchable({ onPress, style, children, disabled, ...props }: TouchableProps): ReactNode {
  const showError = use(PressErrorContext);
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    result.catch(showError).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
