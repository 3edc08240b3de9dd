import { fonts } from '../../styles/fonts';
import { TextField } from '../ui';

const DIGITS = {
  fontFamily: fonts.bold,
  fontSize: 30,
  letterSpacing: 6,
  textAlign: 'center',
  writingDirection: 'ltr',
};

// For a six-digit code. The digits grow only as far as all six still fit on a small phone.
export function CodeField(props) {
  return (
    <TextField
      inputMode="numeric"
      placeholder="––––––"
      maxLength={12}
      maxFontSizeMultiplier={1.3}
      style={DIGITS}
      {...props}
    />
  );
}
