import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { JobDescription } from '../terms/JobDescription';
import { Button, Callout, Card, Column, Divider, Text } from '../ui';

function SayButton({ step, booking: { id, actions } }) {
  const { t } = useTranslation();
  if (!actions.includes(step)) return null;
  return (
    <Button
      small
      title={t(`bookings.issue.${step}.action`)}
      onPress={() => router.push(`/bookings/${id}/issue`)}
    />
  );
}

// What each side has said about an issue, and the reason for the decision.
export function BookingIssue({ booking }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const statements = [
    { by: 'operator', description: booking.decisionNote, photoUrls: [] },
    { by: 'resident', description: booking.disputeReason, photoUrls: booking.disputePhotoUrls },
    { by: 'provider', description: booking.disputeAnswer, photoUrls: booking.answerPhotoUrls },
  ].filter(({ description }) => description);
  if (!statements.length) return null;

  return (
    <Card>
      {statements.map((statement, place) => (
        <Column key={statement.by} gap="sm">
          {place > 0 && <Divider />}
          <Text variant="strong">
            {t(`bookings.issue.from.${statement.by === role ? 'you' : statement.by}`)}
          </Text>
          <JobDescription job={statement} />
        </Column>
      ))}
      <SayButton step="answer" booking={booking} />
    </Card>
  );
}

export function NoShow({ booking }) {
  const { t } = useTranslation();
  const isProvider = useUser().role === 'provider';
  if (!isProvider || !booking.noShow) return null;
  const { status, note } = booking.noShow;
  return (
    <Callout
      tone={status === 'overturned' ? 'brand' : 'warning'}
      title={t(`bookings.noShow.${status}`)}
      text={note ?? t('bookings.noShow.effect')}
    >
      <SayButton step="contest" booking={booking} />
    </Callout>
  );
}
