// A browser makes room for its keyboard itself. The library would do nothing but load Reanimated at launch.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';

export function useIsKeyboardVisible(): boolean {
  return false;
}
