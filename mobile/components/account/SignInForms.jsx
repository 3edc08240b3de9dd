import { limits } from '@greenstoop/core/limits.js';
import { parseCode } from '@greenstoop/core/typed-numbers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { Button, Column, Row, Text, TextField } from '../ui';
import { CodeField } from './CodeField';

export const CONTACT_KINDS = {
  either: { icon: 'account-outline', inputMode: 'email', autoComplete: 'username' },
  phone: { icon: 'phone-outline', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
};

export function ContactForm({ kind = 'either', requestCode, value, onChange, onSent }) {
  const { t } = useTranslation();
  const [isMissing, setMissing] = useState(false);
  const send = useAction(requestCode, {
    inlineError: true,
    refresh: false,
    onSuccess: ({ contact }) => onSent(contact),
  });

  function type(text) {
    setMissing(false);
    if (send.error) send.reset();
    onChange(text);
  }
  const submit = () => (value.trim() ? send.run(value) : setMissing(true));

  return (
    <>
      <TextField
        {...CONTACT_KINDS[kind]}
        label={t(`account.contact.${kind}`)}
        hint={t('account.contact.hint')}
        error={isMissing ? t('account.contact.missing') : send.errorText}
        value={value}
        onChangeText={type}
        onSubmitEditing={submit}
        maxLength={limits.contact}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button title={t('account.contact.send')} busy={send.isBusy} needsNetwork onPress={submit} />
    </>
  );
}

// `outcome` holds useAction's options for the right code.
export function CodeForm({ contact, submitTitle, requestCode, redeemCode, outcome, onBack }) {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const [typed, setTyped] = useState('');
  const [cause, setCause] = useState();
  const verify = useAction((code) => redeemCode({ contact, code }), {
    inlineError: true,
    refresh: false,
    ...outcome,
  });
  const resend = useAction(() => requestCode(contact), { success: t('account.code.resent'), refresh: false });

  function submit() {
    const { value, error } = parseCode(typed);
    setCause(error);
    if (value) verify.run(value);
  }

  function type(text) {
    setTyped(text);
    setCause(undefined);
    if (verify.error) verify.reset();
    const { value } = parseCode(text);
    if (value) verify.run(value);
  }

  function sendAgain() {
    type('');
    resend.run();
  }

  return (
    <>
      <Column gap="xxs">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('account.code.title')}
        </Text>
        <Text variant="small" color="muted">
          {t(demo ? 'account.code.demo' : 'account.code.sent', { contact })}
        </Text>
      </Column>
      <CodeField
        label={t('account.code.label')}
        error={cause ?? verify.errorText}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        autoComplete="one-time-code"
        autoFocus
      />
      <Button title={submitTitle} busy={verify.isBusy} needsNetwork onPress={submit} />
      <Row gap="none" justify="space-between" wrap>
        <Button title={t('account.code.change')} variant="plain" small onPress={onBack} />
        <Button
          title={t('account.code.resend')}
          variant="plain"
          small
          busy={resend.isBusy}
          needsNetwork
          onPress={sendAgain}
        />
      </Row>
    </>
  );
}
