import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Text, TouchableOpacity } from 'react-native';
import { formatLocalDate } from '../clock';
import type { DateInputProps } from './types';

/** Opens the system's calendar: a dialog on Android, and inline on iOS. */
export function DateInput({
  label,
  value,
  onChange,
  maxDate,
  text,
  accentColor,
  style,
}: DateInputProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = {
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(formatLocalDate(date.getTime())),
  };

  function togglePicker(): void {
    Keyboard.dismiss();
    const date = dayjs(value ?? undefined).toDate();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...pickerProps, value: date });
    // The iOS calendar preselects a day, and emits no event for a press on that day.
    if (!value) onChange(formatLocalDate(date.getTime()));
    setIsExpanded(!value || !isExpanded);
  }

  return (
    <>
      <TouchableOpacity accessibilityRole="button" aria-label={`${label}: ${text}`} onPress={togglePicker}>
        <Text style={style}>{text}</Text>
      </TouchableOpacity>
      {isExpanded && value !== null && (
        <DateTimePicker
          {...pickerProps}
          value={dayjs(value).toDate()}
          display="inline"
          accentColor={accentColor}
        />
      )}
    </>
  );
}
