import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { usePagedList } from '../../hooks/useData';
import { applicationList, approveApplication, rejectApplication } from '../../services/api/vetting';
import {
  Beside,
  Button,
  Callout,
  Card,
  Fact,
  Header,
  ListRow,
  PagedList,
  Photo,
  ReasonSheet,
  Screen,
  Section,
} from '../ui';
import { ROLE_LOOKS } from './roleLooks';
import { SignOutButton } from './SignOutButton';

function Application({ application, onReject }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId, name, role, categories, submittedAt, idPhotoUrl } = application;
  const approve = useAction(() => approveApplication(userId), {
    success: t('account.operator.approved', { name }),
  });

  return (
    <Card>
      <ListRow
        flush
        {...ROLE_LOOKS[role]}
        title={name}
        subtitle={`${t(`common.roles.${role}`)} · ${format.relative(submittedAt)}`}
      />
      {categories.length > 0 && (
        <Fact icon="tag-outline" text={categories.map(format.category).join(' · ')} />
      )}
      <Photo url={idPhotoUrl} label={t('account.application.id')} fit="contain" style={{ height: 140 }} />
      <Beside gap="sm">
        <Button
          title={t('account.operator.reject')}
          label={t('account.operator.rejectName', { name })}
          variant="outline"
          small
          grow
          onPress={onReject}
        />
        <Button
          title={t('account.operator.approve')}
          label={t('account.operator.approveName', { name })}
          small
          grow
          busy={approve.isBusy}
          needsNetwork
          onPress={approve.run}
        />
      </Beside>
    </Card>
  );
}

// Lets one person try vetting from both sides.
function DemoVetting({ intro }) {
  const { t } = useTranslation();
  const applications = usePagedList(applicationList);
  const [rejecting, setRejecting] = useState({});
  const close = () => setRejecting({ ...rejecting, isOpen: false });
  const reject = useAction(({ note }) => rejectApplication(rejecting.userId, note), { onSuccess: close });

  return (
    <>
      <PagedList
        query={applications}
        keyExtractor={({ userId }) => userId}
        header={
          <>
            {intro}
            <Section title={t('account.operator.waiting')} />
          </>
        }
        renderItem={(application) => (
          <Application
            application={application}
            onReject={() => setRejecting({ ...application, isOpen: true })}
          />
        )}
        empty={{
          icon: 'shield-check-outline',
          title: t('account.operator.empty'),
          hint: t('account.operator.emptyHint'),
        }}
      />
      <ReasonSheet
        key={rejecting.userId}
        visible={rejecting.isOpen}
        title={t('account.operator.rejectName', { name: rejecting.name })}
        confirmTitle={t('account.operator.reject')}
        danger
        busy={reject.isBusy}
        onConfirm={reject.run}
        onClose={close}
      />
    </>
  );
}

export default function OperatorScreen() {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const intro = (
    <Callout
      icon="console-line"
      title={t('account.operator.command')}
      text={t('account.operator.commandText')}
    />
  );
  return (
    <Screen
      scroll={!demo}
      header={<Header title={t('common.roles.admin')} back={false} />}
      footer={<SignOutButton />}
    >
      {demo ? <DemoVetting intro={intro} /> : intro}
    </Screen>
  );
}
