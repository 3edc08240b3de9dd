import { useTranslation } from 'react-i18next';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useOnline } from '../../hooks/useOnline';
import { dial } from '../../services/reach';
import { accessNotes } from '../addresses/addressText';
import { ThreadButton } from '../messages/ThreadButton';
import { Avatar, Callout, Column, Fact, Header, IconButton, Photo, Row, Text } from '../ui';
import { problemTitle } from './problemText';

const STEPS = ['travel', 'code', 'weigh'];
// In title type, a longer street line would fill the screen.
const LONGEST_TITLE = 50;

export function StageHeader({ stage, ...header }) {
  const { t } = useTranslation();
  const names = STEPS.map((step) => t(`collector.steps.${step}`));
  return <Header steps={{ names, current: STEPS.indexOf(stage) }} {...header} />;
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
      <Text variant={address.line.length > LONGEST_TITLE ? 'strong' : 'title'} selectable>
        {address.line}
      </Text>
      {notes ? <Text color="muted">{notes}</Text> : null}
    </Column>
  );
}

export function ResidentRow({ job: { id, resident, note, photoUrl }, showsPhoto, isLost }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <>
      <Row>
        {!isCramped && <Avatar name={resident.name} />}
        <Column gap="none" grow>
          <Text variant="strong">{resident.name}</Text>
          <Text variant="small" color="muted" selectable maxFontSizeMultiplier={1.6}>
            {resident.phone ? `\u2066${resident.phone}\u2069` : t('collector.noPhone')}
          </Text>
        </Column>
        {!isLost && <ThreadButton pickupId={id} name={resident.name} />}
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
