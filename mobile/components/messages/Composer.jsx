import { MAX_MESSAGE_LENGTH, threadPath } from '@greenstoop/core/threads.js';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useUser } from '../../context/AppContext';
import { useDraft } from '../../hooks/useDraft';
import { useOnline } from '../../hooks/useOnline';
import { queueMessage } from '../../services/unsentMessages';
import { space } from '../../styles/theme';
import { Button, Column, IconButton, Photo, Row, Text, TextField } from '../ui';
import { usePhotoUpload } from '../ui/PhotoPicker';

const EMPTY = { text: '', photo: null };
const QUICK_LINES = { resident: ['coming', 'outside', 'ring'], collector: ['gate', 'late', 'lost'] };

function QuickLines({ thread }) {
  const { t } = useTranslation();
  const lines = QUICK_LINES[useUser().role].map((name) => t(`messages.quick.${name}`));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.lines}
    >
      {lines.map((text) => (
        <Button
          key={text}
          small
          variant="tinted"
          title={text}
          onPress={() => queueMessage(thread, { text })}
        />
      ))}
    </ScrollView>
  );
}

export function Composer({ thread }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { draft, update, isReady } = useDraft(`message:${threadPath(thread)}`, EMPTY);
  const upload = usePhotoUpload((photo) => update({ photo }));
  const text = draft.text.trim();
  const isEmpty = !text && !draft.photo;

  function send() {
    queueMessage(thread, { text, photo: draft.photo });
    update(EMPTY);
  }

  return (
    <>
      {thread.pickupId && isEmpty ? <QuickLines thread={thread} /> : null}
      {upload.isBusy && (
        <Text role="status" variant="small" color="muted">
          {t('common.photo.sending')}
        </Text>
      )}
      {draft.photo && (
        <Row>
          <Photo url={draft.photo.url} thumb label={t('messages.photo')} style={styles.photo} />
          <Button
            small
            variant="dangerPlain"
            title={t('messages.removePhoto')}
            onPress={() => update({ photo: null })}
          />
        </Row>
      )}
      <Row gap="sm">
        <IconButton
          icon="camera-plus-outline"
          label={t('common.photo.add')}
          disabled={!isOnline || upload.isBusy}
          onPress={upload.start}
        />
        <Column grow>
          <TextField
            bare
            multiline
            label={t('messages.write')}
            placeholder={t('messages.write')}
            maxLength={MAX_MESSAGE_LENGTH}
            readOnly={!isReady}
            value={draft.text}
            onChangeText={(typed) => update({ text: typed })}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.send')}
          disabled={isEmpty || upload.isBusy}
          onPress={send}
        />
      </Row>
      {upload.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  lines: { gap: space.sm, paddingHorizontal: space.lg },
  photo: { width: 64, height: 64 },
  // A phone's field grows with its text by itself.
  input: {
    minHeight: 0,
    maxHeight: 130,
    alignSelf: 'center',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
