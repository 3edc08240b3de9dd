import { QUEUE_RADIUS_KM } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useCoverage } from '../../hooks/addresses/useCoverage';
import { Callout } from '../ui';

export function CoverageNote({ pin }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (useCoverage(pin).data?.isCovered !== false) return null;
  return (
    <Callout
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('addresses.uncovered')}
      text={t('addresses.uncoveredText', { distance: format.distance(QUEUE_RADIUS_KM) })}
    />
  );
}

export const renderCoverage = (pin) => <CoverageNote pin={pin} />;
