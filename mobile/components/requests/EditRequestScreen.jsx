import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRequestEdit } from '../../hooks/requests/useRequestEdit';
import { useRecord } from '../../hooks/useData';
import { requestRecord } from '../../services/api/serviceRequests';
import { toast } from '../../services/toast';
import { Button, Callout, Fact, Header, RecordScreen, Screen, UnsavedGuard } from '../ui';
import { NoWayToPay } from './NoWayToPay';
import { JobFields, missingOf, VisitFields } from './RequestFields';

function EditForm({ request, isVisitOnly }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, change, save, isOpen, isChanged, asksToConfirm } = useRequestEdit(request);
  const errors = missingOf(['description', 'addressId'], values, t);
  const form = { values, change, errors };
  const submit = () => (Object.keys(errors).length ? toast.error(t('common.checkFields')) : save.run());

  const header = (
    <Header
      title={t(isOpen ? 'requests.edit.title' : 'requests.edit.repost')}
      subtitle={format.category(request.category)}
    />
  );
  const footer = (
    <>
      {save.errorText && <Callout tone="danger" text={save.errorText} />}
      {asksToConfirm && !save.errorText && (
        <Fact
          icon="alert-outline"
          color="warning"
          maxFontSizeMultiplier={1.3}
          text={t('requests.edit.asksToConfirm')}
        />
      )}
      <Button
        title={t(isOpen ? 'requests.edit.save' : 'requests.form.submit')}
        busy={save.isBusy}
        needsNetwork
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isOpen && <NoWayToPay />}
      {!isVisitOnly && <JobFields {...form} />}
      <VisitFields {...form} />
      <UnsavedGuard isChanged={isChanged} save={save} />
    </Screen>
  );
}

export default function EditRequestScreen() {
  const { t } = useTranslation();
  const { id, part } = useLocalSearchParams();
  const query = useRecord(requestRecord(id));
  if (!query.data) return <RecordScreen query={query} header={<Header title={t('requests.edit.title')} />} />;
  return <EditForm request={query.data} isVisitOnly={part === 'visit'} />;
}
