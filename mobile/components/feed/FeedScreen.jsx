import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useChosen } from '../../hooks/useChosen';
import { usePagedList } from '../../hooks/useData';
import { deletePost, postList, reportPost } from '../../services/api/posts';
import { Button, ConfirmSheet, Header, PagedList, ReasonSheet, Screen } from '../ui';
import { PhotoSheet } from '../ui/PhotoSheet';
import { PostCard } from './PostCard';

// The sheets live here, because the card that opens one is gone before it has closed.
export default function FeedScreen() {
  const { t } = useTranslation();
  const posts = usePagedList(postList);
  const viewing = useChosen();
  const deleting = useChosen();
  const reporting = useChosen();
  const remove = useAction(() => deletePost(deleting.item.id), {
    success: t('feed.delete.done'),
    onSuccess: deleting.close,
  });
  const report = useAction(({ note }) => reportPost(reporting.item.id, note), {
    success: t('feed.report.done'),
    onSuccess: reporting.close,
  });

  return (
    <Screen
      scroll={false}
      header={<Header title={t('feed.title')} subtitle={t('feed.subtitle')} />}
      footer={
        <Button title={t('feed.new.title')} icon="pencil-outline" onPress={() => router.push('/feed/new')} />
      }
    >
      <PagedList
        query={posts}
        renderItem={(post) => (
          <PostCard
            post={post}
            onShowPhoto={viewing.choose}
            onDelete={deleting.choose}
            onReport={reporting.choose}
          />
        )}
        empty={{ icon: 'account-group-outline', title: t('feed.empty'), hint: t('feed.emptyHint') }}
      />
      <PhotoSheet
        visible={viewing.isOpen}
        url={viewing.item?.photoUrl}
        label={t('feed.photoBy', { name: viewing.item?.author.name })}
        onClose={viewing.close}
      />
      <ConfirmSheet
        danger
        visible={deleting.isOpen}
        title={t('feed.delete.question')}
        text={t('feed.delete.text')}
        confirmTitle={t('feed.delete.confirm')}
        busy={remove.isBusy}
        onConfirm={remove.run}
        onClose={deleting.close}
      />
      <ReasonSheet
        key={reporting.item?.id}
        optional
        visible={reporting.isOpen}
        title={t('feed.report.question')}
        text={t('feed.report.text')}
        confirmTitle={t('feed.report.confirm')}
        busy={report.isBusy}
        onConfirm={report.run}
        onClose={reporting.close}
      />
    </Screen>
  );
}
