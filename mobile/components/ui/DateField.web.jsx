import { useState } from 'react';
import { fonts } from '../../styles/fonts';
import { useTheme } from '../../styles/theme';
import { Field, InputBox } from './Field';

export function DateField({ value, onChange, min, max, ...field }) {
  const { colors, isDark } = useTheme();
  // A typed date passes through days that are out of range on its way to the right one.
  const [partial, setPartial] = useState(null);

  function type({ target }) {
    const isAllowed = target.value !== '' && target.validity.valid;
    setPartial(isAllowed ? null : target.value);
    if (isAllowed) onChange(target.value);
  }

  return (
    <Field {...field}>
      <InputBox isInvalid={Boolean(field.error) || partial !== null}>
        <input
          type="date"
          aria-label={field.label}
          value={partial ?? value ?? ''}
          min={min}
          max={max}
          onChange={type}
          onBlur={() => setPartial(null)}
          style={{
            flex: 1,
            minWidth: 0,
            height: 50,
            border: 0,
            background: 'none',
            font: `16px ${fonts.regular}`,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </InputBox>
    </Field>
  );
}
