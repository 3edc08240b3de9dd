import { noticePath, noticeText } from '@greenstoop/core/notices.js';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { usePagedList } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { markNoticesRead, noticeList } from '../../services/api/notices';
import { noticeLook } from '../../utils/notices';
import { Card, Column, Header, Icon, IconDisc, PagedList, Pill, Row, Screen, Text } from '../ui';

function Notice({ notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const path = noticePath(notice.payload, useUser().role);
  // Opening the inbox marks everything read; what was new stays marked until it is left.
  const [isNew] = useState(!notice.readAt);

  return (
    <Card onPress={path && (() => router.navigate(path))}>
      <Row>
        {!isCramped && <IconDisc {...noticeLook(notice.type)} />}
        <Column gap="xs" grow>
          <Text variant={isNew ? 'strong' : 'body'}>{noticeText(notice, { t, format })}</Text>
          <Row gap="sm" wrap>
            {isNew && <Pill tone="lime" text={t('inbox.new')} />}
            <Text variant="small" color="muted">
              {format.relative(notice.createdAt)}
            </Text>
          </Row>
        </Column>
        {path && <Icon name="chevron-right" color="muted" size={22} />}
      </Row>
    </Card>
  );
}

export default function NoticesScreen() {
  const { t } = useTranslation();
  const notices = usePagedList(noticeList);
  const newestUnread = notices.isFetchedAfterMount
    ? notices.items.find(({ readAt }) => !readAt)?.id
    : undefined;

  useEffect(() => {
    if (newestUnread) Promise.allSettled([markNoticesRead()]);
  }, [newestUnread]);

  return (
    <Screen scroll={false} header={<Header title={t('inbox.title')} />}>
      <PagedList
        query={notices}
        gap="sm"
        renderItem={(notice) => <Notice notice={notice} />}
        empty={{ icon: 'bell-outline', title: t('inbox.empty'), hint: t('inbox.emptyHint') }}
      />
    </Screen>
  );
}
