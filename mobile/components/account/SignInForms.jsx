import { limits } from '@greenstoop/core/limits.js';
import { parseCode } from '@greenstoop/core/typed-numbers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { requestCode, signIn } from '../../services/api/account';
import { Button, Column, Row, Text, TextField } from '../ui';
import { CodeField } from './CodeField';

export function ContactForm({ value, onChange, onSent }) {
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
        label={t('account.contact.label')}
        icon="account-outline"
        hint={t('account.contact.hint')}
        error={isMissing ? t('account.contact.missing') : send.errorText}
        value={value}
        onChangeText={type}
        onSubmitEditing={submit}
        maxLength={limits.contact}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button title={t('account.contact.send')} busy={send.isBusy} needsNetwork onPress={submit} />
    </>
  );
}

export function CodeForm({ contact, onBack }) {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const [typed, setTyped] = useState('');
  const [cause, setCause] = useState();
  const verify = useAction((code) => signIn({ contact, code }), { inlineError: true, refresh: false });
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
      <Button title={t('account.code.submit')} busy={verify.isBusy} needsNetwork onPress={submit} />
      <Row gap="none" justify="space-between" wrap>
        <Button title={t('account.code.change')} variant="plain" small onPress={onBack} />
        <Button
          title={t('account.code.resend')}
          variant="plain"
          small
          busy={resend.isBusy}
          needsNetwork
          onPress={resend.run}
        />
      </Row>
    </>
  );
}
