import { isBlank } from '@greenstoop/core/blank-text.js';
import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { chooseRole } from '../../services/api/account';
import { Button, Field, Header, RadioRow, RowGroup, Screen, TextField, Column } from '../ui';
import Application from './ApplicationScreen';
import { ROLE_LOOKS } from './roleLooks';
import { WaysOut } from './WaysOut';

const ROLES = ['resident', 'collector', 'provider'];

function RoleChoice({ onChosen }) {
  const { t } = useTranslation();
  const user = useUser();
  const [name, setName] = useState(user.name ?? '');
  const [role, setRole] = useState(user.role ?? 'resident');
  const [wasSubmitted, setSubmitted] = useState(false);
  const save = useAction(chooseRole, { onSuccess: onChosen });

  function submit() {
    setSubmitted(true);
    if (!isBlank(name)) save.run({ name, role });
  }

  return (
    <Screen
      header={<Header title={t('account.role.title')} subtitle={t('account.role.subtitle')} back={false} />}
      footer={<Button title={t('common.continue')} busy={save.isBusy} needsNetwork onPress={submit} />}
    >
      <TextField
        label={t('account.role.name')}
        hint={t('account.role.nameHint')}
        error={wasSubmitted && isBlank(name) && t('account.role.nameMissing')}
        value={name}
        onChangeText={setName}
        maxLength={limits.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label={t('account.role.question')} hint={role !== 'resident' && t('account.role.vetted')}>
        <Column role="radiogroup" aria-label={t('account.role.question')}>
          <RowGroup>
            {ROLES.map((option) => (
              <RadioRow
                key={option}
                {...ROLE_LOOKS[option]}
                title={t(`common.roles.${option}`)}
                subtitle={t(`account.role.${option}`)}
                selected={option === role}
                onPress={() => setRole(option)}
              />
            ))}
          </RowGroup>
        </Column>
      </Field>
      <WaysOut />
    </Screen>
  );
}

// Until they apply, someone who chose the wrong kind of work can go back and choose again.
export default function OnboardingScreen() {
  const { role } = useUser();
  const [isChoosingAgain, setChoosingAgain] = useState(false);
  return role && !isChoosingAgain ? (
    <Application onBack={() => setChoosingAgain(true)}>
      <WaysOut />
    </Application>
  ) : (
    <RoleChoice onChosen={() => setChoosingAgain(false)} />
  );
}
