import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useOnline } from '../../hooks/useOnline';
import { dial } from '../../services/reach';
import { accessNotes } from '../addresses/addressText';
import { Avatar, Callout, Column, Fact, Header, IconButton, Photo, Row, Text } from '../ui';
import { problemTitle } from './problemText';

const STEPS = ['travel', 'code', 'weigh'];

export function StageHeader({ job, stage, title }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Header
      title={title}
      subtitle={job.slotStart ? format.window(job.slotStart, job.slotEnd) : t('collector.wantedNow')}
      steps={{ names: STEPS.map((step) => t(`collector.steps.${step}`)), current: STEPS.indexOf(stage) }}
    />
  );
}

// What the phone has not been able to tell the server, or what the server said to it.
export function SyncNote({ job, entry }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (entry?.problem)
    return <Callout tone="danger" title={problemTitle(entry.problem, t)} text={entry.problem.message} />;
  if (job.isOverdue) return <Callout tone="warning" text={t('collector.overdue')} />;
  if (isOnline || !entry?.steps.length) return null;
  return <Fact icon="cloud-upload-outline" color="warning" text={t('collector.outbox.stepsSaved')} />;
}

export function Doorstep({ job: { address } }) {
  const { t } = useTranslation();
  const notes = accessNotes(address, t);
  return (
    <Column gap="xxs">
      <Text variant="title" selectable>
        {address.line}
      </Text>
      {notes ? <Text color="muted">{notes}</Text> : null}
    </Column>
  );
}

export function ResidentRow({ job: { resident, note, photoUrl }, showsPhoto }) {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Avatar name={resident.name} />
        <Column gap="none" grow>
          <Text variant="strong">{resident.name}</Text>
          <Text variant="small" color="muted" selectable>
            {resident.phone ? `\u2066${resident.phone}\u2069` : t('collector.noPhone')}
          </Text>
        </Column>
        {resident.phone && (
          <IconButton
            icon="phone-outline"
            label={t('collector.call', { name: resident.name })}
            onPress={() => dial(resident.phone)}
          />
        )}
      </Row>
      {note ? <Callout tone="neutral" icon="message-text-outline" text={note} /> : null}
      {showsPhoto && photoUrl && (
        <Photo url={photoUrl} label={t('collector.photo')} fit="contain" style={{ height: 200 }} />
      )}
    </>
  );
}
