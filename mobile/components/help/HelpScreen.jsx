import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '../../context/AppContext';
import { dial } from '../../services/reach';
import { toast } from '../../services/toast';
import { space } from '../../styles/theme';
import { leftToRight } from '../../utils/format';
import { Callout, Column, Header, Icon, ListRow, RowGroup, Screen, Section, Text } from '../ui';

const FOR_ANYONE = ['noCode', 'newNumber', 'lostPhone', 'deletion'];
const FOR_ROLE = {
  resident: ['wrongWeight', 'badJob', 'payout'],
  collector: ['payout'],
  provider: ['payout'],
};
const FOR_STATUS = { pending: ['vetting'], suspended: ['suspended'] };

function Question({ name }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Column gap="none">
      <ListRow
        title={t(`help.questions.${name}.question`)}
        end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={22} />}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Text color="muted" style={{ paddingBottom: space.lg }}>
          {t(`help.questions.${name}.answer`)}
        </Text>
      )}
    </Column>
  );
}

function Contacts() {
  const { t } = useTranslation();
  const { email, phone } = useConfig().support;
  if (!email && !phone) return <Callout text={t('help.noContact')} />;

  const write = () => openURL(`mailto:${email}`).catch(() => toast.error(t('help.noMailApp', { email })));
  return (
    <RowGroup>
      {phone && (
        <ListRow
          icon="phone-outline"
          title={t('help.call')}
          subtitle={leftToRight(phone)}
          onPress={() => dial(phone.replace(/[^+\d]/g, ''))}
        />
      )}
      {email && (
        <ListRow icon="email-outline" tone="info" title={t('help.write')} subtitle={email} onPress={write} />
      )}
    </RowGroup>
  );
}

// Open to anyone, signed in or not.
export default function HelpScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const questions = [...(FOR_STATUS[user?.status] ?? FOR_ROLE[user?.role] ?? []), ...FOR_ANYONE];
  return (
    <Screen header={<Header title={t('help.title')} />}>
      <Section title={t('help.team')}>
        <Contacts />
      </Section>
      <Section title={t('help.answers')}>
        <RowGroup>
          {questions.map((name) => (
            <Question key={name} name={name} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
