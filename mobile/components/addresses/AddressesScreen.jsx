import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { addressList } from '../../services/api/addresses';
import { addressIcon } from '../../utils/places';
import { Button, EmptyState, Fact, Header, ListRow, RecordScreen, RowGroup } from '../ui';
import { accessNotes } from './addressText';

export default function AddressesScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen
      query={useRecord(addressList)}
      header={<Header title={t('addresses.title')} />}
      footer={() => (
        <Button title={t('addresses.add')} icon="plus" onPress={() => router.push('/addresses/new')} />
      )}
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('addresses.empty')}
            hint={t('addresses.emptyHint')}
          />
        ) : (
          <>
            <RowGroup>
              {items.map((address) => (
                <ListRow
                  key={address.id}
                  icon={addressIcon(address, t)}
                  lines={3}
                  title={address.label}
                  subtitle={[address.line, accessNotes(address, t)].filter(Boolean).join('\n')}
                  onPress={() => router.push(`/addresses/${address.id}`)}
                />
              ))}
            </RowGroup>
            <Fact icon="lock-outline" text={t('addresses.privacy')} />
          </>
        )
      }
    </RecordScreen>
  );
}
