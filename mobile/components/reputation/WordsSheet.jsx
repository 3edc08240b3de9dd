import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { ConfirmSheet, TextField } from '../ui';

// One text that a provider writes, kept as a draft until `write(text, options)` succeeds. `name` picks its strings.
// With `saved` it changes a text that exists, and can also clear it.
export function WordsSheet({ name, draftId, saved = '', maxLength, write, visible, onClose }) {
  const { t } = useTranslation();
  const { draft, update, send: sendDraft } = useDraft(`${name}:${draftId}`, { text: saved });
  const send = useAction(() => sendDraft((options) => write(draft.text, options)), {
    inlineError: true,
    success: t(`reputation.${name}.done`),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      visible={visible}
      title={t(`reputation.${name}.title`)}
      text={t(`reputation.${name}.hint`)}
      confirmTitle={t(`reputation.${name}.confirm`)}
      disabled={draft.text.trim() === saved}
      busy={send.isBusy}
      error={send.errorText}
      onConfirm={send.run}
      onClose={onClose}
    >
      <TextField
        label={t(`reputation.${name}.field`)}
        multiline
        maxLength={maxLength}
        value={draft.text}
        onChangeText={(text) => update({ text })}
      />
    </ConfirmSheet>
  );
}
