import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replyToReview, reportReview } from '../../services/api/reviews';
import { Button, Callout, Fact, Row } from '../ui';
import { WordsSheet } from './WordsSheet';

// The provider's reply under a review. On a review of one's own work, also the ways to reply and to report it.
export function ReviewReply({ review: { id, reply, isReported }, isOwn }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState();
  const sheetFor = (name) => ({
    name,
    draftId: id,
    visible: asking === name,
    onClose: () => setAsking(null),
  });

  return (
    <>
      {reply ? <Callout tone="neutral" icon="reply" title={t('reputation.reply.from')} text={reply} /> : null}
      {isOwn && (
        <Row gap="sm" justify="space-between" wrap>
          {!reply && (
            <Button
              small
              variant="tinted"
              icon="reply"
              title={t('reputation.reply.action')}
              onPress={() => setAsking('reply')}
            />
          )}
          {isReported ? (
            <Fact icon="flag-outline" text={t('reputation.report.done')} />
          ) : (
            <Button
              small
              variant="plain"
              icon="flag-outline"
              title={t('reputation.report.action')}
              onPress={() => setAsking('report')}
            />
          )}
        </Row>
      )}
      {asking !== undefined && (
        <>
          <WordsSheet
            {...sheetFor('reply')}
            maxLength={limits.review}
            write={(...words) => replyToReview(id, ...words)}
          />
          <WordsSheet
            {...sheetFor('report')}
            maxLength={limits.reason}
            write={(...words) => reportReview(id, ...words)}
          />
        </>
      )}
    </>
  );
}
