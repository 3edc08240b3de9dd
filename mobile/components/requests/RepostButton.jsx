import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { repostRequest } from '../../services/api/serviceRequests';
import { Button } from '../ui';
import { editVisit } from './editing';

// Posts a closed request again, or leads to the one that was. `go(path)` opens it.
export function RepostButton({ title, requestId, repostId, go }) {
  const { t } = useTranslation();
  const open = (id) => go(`/requests/${id}`);
  const repost = useAction(() => repostRequest(requestId), {
    success: t('requests.edit.reposted'),
    onSuccess: ({ id }) => open(id),
    onError: ({ code }) => code === 'address_removed' && editVisit(requestId),
  });
  if (repostId) {
    return <Button title={t('requests.edit.seeRepost')} variant="tinted" onPress={() => open(repostId)} />;
  }
  return (
    <>
      <Button title={title} icon="refresh" busy={repost.isBusy} needsNetwork onPress={repost.run} />
      <Button
        small
        variant="plain"
        title={t('requests.edit.otherDay')}
        onPress={() => editVisit(requestId)}
      />
    </>
  );
}
