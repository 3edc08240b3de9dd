import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useChosen } from '../../hooks/useChosen';
import { usePagedList } from '../../hooks/useData';
import { applicationList, approveApplication, rejectApplication } from '../../services/api/vetting';
import { leftToRight } from '../../utils/format';
import {
  Beside,
  Button,
  Callout,
  Card,
  Fact,
  Header,
  ListRow,
  PagedList,
  ReasonSheet,
  Screen,
  Section,
} from '../ui';
import { PhotoButton, PhotoSheet } from '../ui/PhotoSheet';
import { ROLE_LOOKS } from './roleLooks';
import { CONTACT_KINDS } from './SignInForms';
import { SignOutButton } from './SignOutButton';

function Application({ application, onShowId, onReject }) {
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
      {['phone', 'email'].map(
        (kind) =>
          application[kind] && (
            <Fact
              key={kind}
              selectable
              icon={CONTACT_KINDS[kind].icon}
              text={leftToRight(application[kind])}
            />
          ),
      )}
      {categories.length > 0 && (
        <Fact icon="tag-outline" text={categories.map(format.category).join(' · ')} />
      )}
      <PhotoButton
        unsaved
        onPress={onShowId}
        url={idPhotoUrl}
        label={t('account.operator.id', { name })}
        fit="contain"
        style={{ height: 140 }}
      />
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

export default function OperatorScreen() {
  const { t } = useTranslation();
  const { demo } = useConfig();
  const applications = usePagedList(applicationList);
  const viewing = useChosen();
  const rejecting = useChosen();
  const reject = useAction(({ note }) => rejectApplication(rejecting.item.userId, note), {
    onSuccess: rejecting.close,
  });

  return (
    <Screen
      scroll={false}
      header={<Header title={t('common.roles.admin')} back={false} />}
      footer={<SignOutButton />}
    >
      <PagedList
        query={applications}
        keyExtractor={({ userId }) => userId}
        header={
          <>
            <Callout
              icon="console-line"
              title={t('account.operator.command')}
              text={t('account.operator.commandText')}
            />
            <Section title={t('account.operator.waiting')} hint={t('account.operator.waitingHint')} />
          </>
        }
        renderItem={(application) => (
          <Application
            application={application}
            onShowId={() => viewing.choose(application)}
            onReject={() => rejecting.choose(application)}
          />
        )}
        empty={{
          icon: 'shield-check-outline',
          title: t('account.operator.empty'),
          hint: t(demo ? 'account.operator.demoHint' : 'account.operator.emptyHint'),
        }}
      />
      <PhotoSheet
        unsaved
        visible={viewing.isOpen}
        url={viewing.item?.idPhotoUrl}
        label={t('account.operator.id', { name: viewing.item?.name })}
        onClose={viewing.close}
      />
      <ReasonSheet
        key={rejecting.item?.userId}
        visible={rejecting.isOpen}
        title={t('account.operator.rejectName', { name: rejecting.item?.name })}
        confirmTitle={t('account.operator.reject')}
        danger
        busy={reject.isBusy}
        onConfirm={reject.run}
        onClose={rejecting.close}
      />
    </Screen>
  );
}
