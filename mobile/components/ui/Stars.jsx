import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { space } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const FIVE = [1, 2, 3, 4, 5];

function glyphAt(star, value) {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half-full' : 'star-outline';
}

export function Stars({ value, size = 16 }) {
  const { t } = useTranslation();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('common.stars.rated', { value: Math.round(value * 10) / 10 })}
    >
      {FIVE.map((star) => (
        <Icon key={star} name={glyphAt(star, value)} size={size} color="star" />
      ))}
    </Row>
  );
}

export function StarPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" justify="center" role="radiogroup" aria-label={label}>
      {FIVE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          label={t('common.stars.count', { count: star })}
          aria-checked={star === value}
          style={{ padding: space.xs + 2 }}
          onPress={() => {
            haptics.select();
            onChange(star);
          }}
        >
          <Icon
            name={star <= value ? 'star' : 'star-outline'}
            size={38}
            color={star <= value ? 'star' : 'outline'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
