import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { COLORS } from '../constants/theme';

// The library's component resets the open dialog to value whenever a callback prop changes
// identity, so the dialog is opened once through the imperative API.
function AndroidPicker({ mode, value, onChange, onClose, onError }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onError(error) {
        onError(error);
        onClose();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({ mode, value, locale, onChange, renderFrame }) {
  return renderFrame(
    <NativePicker
      mode={mode}
      value={value}
      locale={locale}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="light"
      accentColor={COLORS.selection}
      onValueChange={(_event, date) => onChange(date)}
    />,
  );
}

/**
 * While mounted, lets the user change the date or the time (mode) of value, a Date; the other part
 * is kept. Android shows a system dialog, which calls onChange once if confirmed and then onClose.
 * iOS has only a view, which calls onChange on every change; renderFrame(view) must wrap it in
 * something that can be closed.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
