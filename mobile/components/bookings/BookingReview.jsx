import { limits } from '@greenstoop/core/limits.js';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { postReview } from '../../services/api/reviews';
import { ReviewReply } from '../reputation/ReviewReply';
import { Button, Card, Fact, FoldedText, Row, StarPicker, Stars, Text, TextField } from '../ui';

function ReviewForm({ bookingId }) {
  const { t } = useTranslation();
  const { draft, update, send } = useDraft(`review:${bookingId}`, { stars: 0, text: '' });
  const post = useAction(() => send((options) => postReview({ bookingId, ...draft }, options)), {
    success: t('bookings.review.posted'),
  });
  return (
    <Card gap="sm">
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {t('bookings.review.question')}
      </Text>
      <StarPicker
        label={t('bookings.review.rating')}
        value={draft.stars}
        onChange={(stars) => update({ stars })}
      />
      {draft.stars > 0 && (
        <>
          <TextField
            label={t('bookings.review.yours')}
            optional
            hint={t('bookings.review.hint')}
            multiline
            maxLength={limits.review}
            value={draft.text}
            onChangeText={(text) => update({ text })}
          />
          <Button title={t('bookings.review.post')} busy={post.isBusy} needsNetwork onPress={post.run} />
        </>
      )}
    </Card>
  );
}

export function BookingReview({ booking: { id, review, actions } }) {
  const { t } = useTranslation();
  const { role } = useUser();
  if (actions.includes('review')) return <ReviewForm bookingId={id} />;
  if (!review) return null;
  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="strong">
          {t(role === 'resident' ? 'bookings.review.yours' : 'bookings.review.theirs')}
        </Text>
        <Stars value={review.stars} size={20} />
      </Row>
      {review.text ? <FoldedText>{review.text}</FoldedText> : null}
      {review.isRemoved ? (
        <Fact icon="eye-off-outline" text={t('bookings.review.removed')} />
      ) : (
        <ReviewReply review={review} isOwn={role === 'provider'} />
      )}
    </Card>
  );
}
