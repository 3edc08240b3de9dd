import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { setLike } from '../../services/api/posts';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { Avatar, Card, FoldedText, Icon, ListRow, Row, Text, Touchable } from '../ui';
import { PhotoButton } from '../ui/PhotoSheet';
import { ImpactCard } from './ImpactCard';

function PostAction({ icon, text, color = 'muted', ...props }) {
  const isOnline = useOnline();
  return (
    <Touchable
      label={text}
      disabled={!isOnline}
      style={[styles.action, !isOnline && styles.faded]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" color={color}>
        {text}
      </Text>
    </Touchable>
  );
}

function Like({ post }) {
  const { t } = useTranslation();
  const format = useFormat();
  const like = useAction((liked) => setLike(post.id, liked), { refresh: false });
  const sending = useRef();
  // The heart answers each tap at once, and goes back if the server says no.
  const [lastTap, setLastTap] = useState(null);
  const { liked } = lastTap ?? post;
  const likes = format.number(post.likes + liked - post.liked);

  async function toggle() {
    const tap = { liked: !liked };
    setLastTap(tap);
    sending.current = Promise.resolve(sending.current).then(() => like.run(tap.liked));
    await sending.current;
    setLastTap((last) => (last === tap ? null : last));
  }

  return (
    <PostAction
      repeatable
      icon={liked ? 'heart' : 'heart-outline'}
      color={liked ? 'danger' : 'muted'}
      text={likes}
      label={t(liked ? 'feed.unlike' : 'feed.like', { likes })}
      onPress={toggle}
    />
  );
}

export function PostCard({ post, onShowPhoto, onDelete, onReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { author, text, photoUrl, impactSnapshot, createdAt } = post;
  const isOwn = post.userId === useUser().id;

  return (
    <Card role="article" style={styles.card}>
      <ListRow
        flush
        lines={2}
        start={<Avatar name={author.name} url={author.avatarUrl} />}
        title={author.name}
        subtitle={format.relative(createdAt)}
      />
      {text ? <FoldedText>{text}</FoldedText> : null}
      {photoUrl && (
        <PhotoButton
          onPress={() => onShowPhoto(post)}
          url={photoUrl}
          label={t('feed.photoBy', { name: author.name })}
          style={styles.photo}
        />
      )}
      {impactSnapshot && <ImpactCard impact={impactSnapshot} />}
      <Row justify="space-between" style={styles.actions}>
        <Like post={post} />
        {isOwn ? (
          <PostAction
            icon="trash-can-outline"
            text={t('feed.delete.action')}
            onPress={() => onDelete(post)}
          />
        ) : (
          <PostAction icon="flag-outline" text={t('feed.report.action')} onPress={() => onReport(post)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  actions: { marginTop: -space.sm },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  faded: { opacity: 0.5 },
});
