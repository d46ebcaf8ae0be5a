import type { TextInputProps, TextStyle } from 'react-native';

/** Safari reports the Enter that ends an IME composition with this code, and `isComposing` false. */
const IME_KEY_CODE = 229;

/** Returns the props of an input that grows with its text. With a mouse or trackpad, Enter calls `onSubmit`. */
export function getMessageInputProps(onSubmit: () => void): TextInputProps {
  return {
    multiline: true,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress(event) {
      const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
      if (window.matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
