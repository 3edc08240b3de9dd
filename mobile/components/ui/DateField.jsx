import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useStableHandler } from '../../hooks/useStableHandler';
import { useTheme } from '../../styles/theme';
import { calendarDay } from '../../utils/format';
import { Field, InputBox } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `value`, `min` and `max` are calendar days, as "2027-01-31".
export function DateField({ value, onChange, min, max, ...field }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? format.day(value) : t('common.time.chooseDay');

  // Android opens its calendar anew, on the first month, whenever it is given another handler.
  const pick = useStableHandler(({ type }, day) => {
    setOpen(false);
    if (type === 'set') onChange(lightFormat(day, 'yyyy-MM-dd'));
  });

  return (
    <Field {...field}>
      <Touchable label={`${field.label}: ${shown}`} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <InputBox icon="calendar-blank-outline" isFocused={isOpen} isInvalid={Boolean(field.error)}>
          <Text color={value ? 'text' : 'muted'}>{shown}</Text>
        </InputBox>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={calendarDay(value ?? min ?? format.today())}
          minimumDate={min && calendarDay(min)}
          maximumDate={max && calendarDay(max)}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onChange={pick}
        />
      )}
    </Field>
  );
}
