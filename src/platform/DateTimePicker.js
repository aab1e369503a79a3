import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The native picker works in the phone's zone. No zone changed its clocks on this day. */
const TIME_REFERENCE_DATE = '2002-01-15';

function getNativeProps({ mode, value, minimumDate, maximumDate, onChange }) {
  const isDate = mode === 'date';
  return {
    mode,
    value: parseISO(isDate ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate && parseISO(`${minimumDate}T00:00`),
    maximumDate: maximumDate && parseISO(`${maximumDate}T23:59`),
    onValueChange: (event, date) => onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };
}

function InlinePicker({ label, isDark, accentColor, ...props }) {
  return (
    <NativePicker
      {...getNativeProps(props)}
      accessibilityLabel={label}
      accentColor={accentColor}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

/** Opens the dialog once. The component API would reset it on every render of its parent. */
function DialogPicker({ onChange, onClose, ...props }) {
  const openDialog = useEffectEvent(() => {
    function selectValue(value) {
      onClose();
      onChange(value);
    }
    const nativeProps = getNativeProps({ ...props, onChange: selectValue });
    DateTimePickerAndroid.open({ ...nativeProps, onDismiss: onClose });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time: inline on iOS, and in a dialog on Android. */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
