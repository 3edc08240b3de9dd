import { isActive } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { dotted } from '../../utils/format';
import { accessNotes } from '../addresses/addressText';
import { Card, Fact, Photo, Section, Timeline } from '../ui';
import { MaterialMix } from './MaterialMix';

const PHOTO_SHAPE = { height: 180 };

function milestones({ status, createdAt, acceptedAt, enRouteAt, arrivedAt, endedAt, receipt }) {
  const way = Object.entries({
    requested: createdAt,
    accepted: acceptedAt,
    en_route: enRouteAt,
    arrived: arrivedAt,
  });
  if (isActive(status)) {
    const stateOf = (name, at) => (name === status ? 'current' : at ? 'done' : 'todo');
    return [...way, ['completed']].map(([name, at]) => ({ name, at, state: stateOf(name, at) }));
  }
  return [
    ...way.filter(([, at]) => at).map(([name, at]) => ({ name, at, state: 'done' })),
    { name: status, at: receipt?.collectedAt ?? endedAt, state: receipt ? 'done' : 'failed' },
  ];
}

export function PickupProgress({ pickup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = milestones(pickup).map(({ name, at, state }) => ({
    title: t(`pickup.status.${name}`),
    time: at && format.dateTime(at),
    state,
  }));
  return (
    <Section title={t('pickup.progress')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}

export function PickupFacts({ pickup }) {
  const { status, estimate, address, note, photoUrl } = pickup;
  const { t } = useTranslation();
  const format = useFormat();
  const access = address && accessNotes(address, t);
  return (
    <Section title={t('pickup.booked')}>
      <Card>
        <MaterialMix pickup={pickup} />
        {isActive(status) && (
          <Fact
            icon="star-four-points-outline"
            color="brand"
            text={t('pickupForm.about', { points: format.points(estimate.points) })}
          />
        )}
        {address && (
          <Fact icon="map-marker-outline" color="text" text={dotted(address.label, address.line)} />
        )}
        {access ? <Fact icon="door" text={access} /> : null}
        {note ? <Fact icon="message-text-outline" text={note} /> : null}
        {photoUrl && <Photo url={photoUrl} label={t('common.photo.name')} style={PHOTO_SHAPE} />}
      </Card>
    </Section>
  );
}
