import { POINTS_PER_MAJOR_UNIT } from '@greenstoop/core/money.js';
import { MIN_CASH_POINTS, MIN_DONATION_POINTS, parsePoints } from '@greenstoop/core/rewards.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Chips, Column, TextField } from '../ui';

// Gives { points, problem }. problemWith(points) is one of core's checks.
export function readPoints(typed, problemWith) {
  const { value, error } = parsePoints(typed);
  return { points: value, problem: error ?? problemWith(value) };
}

const LIMITS = {
  below_cash_minimum: MIN_CASH_POINTS,
  below_donation_minimum: MIN_DONATION_POINTS,
  not_whole_hundreds: POINTS_PER_MAJOR_UNIT,
};

// `shortcuts` are amounts that one tap fills in.
export function PointsField({ label, hint, problem, shortcuts, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const limit = LIMITS[problem] && format.points(LIMITS[problem]);
  const options = [...new Set(shortcuts)].map((points) => ({
    value: String(points),
    label: format.number(points),
  }));

  return (
    <Column>
      <TextField
        label={label}
        hint={hint}
        error={problem && t(`rewards.problems.${problem}`, { limit })}
        icon="star-four-points-outline"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
      />
      {options.length > 1 && (
        <Chips label={t('rewards.shortcuts')} options={options} value={value} onChange={onChange} />
      )}
    </Column>
  );
}
