import type { TextInputProps } from 'react-native';

/** Returns the props of an input that grows with its text. On a phone, Return starts a new line. */
export const getMessageInputProps: (onSubmit: () => void) => TextInputProps = () => ({ multiline: true });
