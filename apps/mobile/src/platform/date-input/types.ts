import type { StyleProp, TextStyle } from 'react-native';

export interface DateInputProps {
  /** The accessible name. */
  label: string;
  /** YYYY-MM-DD, null for no date, or an empty string for a date that is only partly typed in a browser. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** YYYY-MM-DD. A browser still lets the user type a later date. */
  maxDate?: string;
  /** What a phone displays for `value`. A browser uses the format of its locale. */
  text: string;
  accentColor: string;
  style: StyleProp<TextStyle>;
}
