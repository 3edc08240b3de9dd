import { isBlank } from '@greenstoop/core/blank-text.js';
import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Callout } from './Callout';
import { RadioRow } from './Choices';
import { TextField } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';

export function ConfirmSheet({
  confirmTitle,
  cancelTitle,
  onConfirm,
  danger,
  busy,
  disabled,
  needsNetwork = true,
  error,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Callout tone="danger" text={error} /> : null}
      <Button
        title={confirmTitle}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        disabled={disabled}
        needsNetwork={needsNetwork}
        onPress={onConfirm}
      />
      <Button title={cancelTitle ?? t('common.notNow')} variant="plain" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      {children}
    </Sheet>
  );
}

// Confirms with `{ reason, note }`: the value chosen from `reasons`, if there are any, and the typed text.
// Text is required where there is nothing to choose, or the choice is "other", unless `optional`.
export function ReasonSheet({ reasons, optional, placeholder, onConfirm, children, ...sheet }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const [typed, setTyped] = useState('');
  const note = typed.trim();
  const needsNote = !optional && (!reasons || reason === 'other');
  const isComplete = (optional || !reasons || reason !== undefined) && (!needsNote || !isBlank(note));

  return (
    <ConfirmSheet disabled={!isComplete} onConfirm={() => onConfirm({ reason, note })} {...sheet}>
      {children}
      {reasons && (
        <Column gap="none" role="radiogroup" aria-label={t('common.reason')}>
          {reasons.map(({ value, label, ...row }) => (
            <RadioRow
              key={value}
              title={label}
              selected={value === reason}
              onPress={() => setReason(value)}
              {...row}
            />
          ))}
        </Column>
      )}
      <TextField
        label={t(reasons ? 'common.details' : 'common.reason')}
        optional={!needsNote}
        multiline
        maxLength={limits.reason}
        placeholder={placeholder}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmSheet>
  );
}
