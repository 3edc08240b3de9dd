import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { repostRequest } from '../../services/api/serviceRequests';
import { Button } from '../ui';

// Posts a closed request again, or leads to the one that was. `go(path)` opens it.
export function RepostButton({ title, requestId, repostId, go }) {
  const { t } = useTranslation();
  const open = (id) => go(`/requests/${id}`);
  const repost = useAction(() => repostRequest(requestId), {
    success: t('quotes.closed.reposted'),
    onSuccess: ({ id }) => open(id),
  });
  return repostId ? (
    <Button title={t('quotes.closed.seeRepost')} variant="tinted" onPress={() => open(repostId)} />
  ) : (
    <Button title={title} icon="refresh" busy={repost.isBusy} needsNetwork onPress={repost.run} />
  );
}
