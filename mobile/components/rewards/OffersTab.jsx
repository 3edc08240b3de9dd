import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useChosen } from '../../hooks/useChosen';
import { usePagedList } from '../../hooks/useData';
import { offerList, redeemOffer } from '../../services/api/rewards';
import { Button, ConfirmSheet, ListRow, PagedList, RowGroup, Screen, Sheet, ValueRow } from '../ui';
import { ReviewNotice } from '../wallet/ReviewNotice';
import { OfferCard, OfferTitle } from './OfferCard';
import { VoucherEnd } from './VoucherCard';
import { VoucherCode } from './VoucherCode';

export function OffersTab({ header, wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = usePagedList(offerList);
  const asking = useChosen();
  const showing = useChosen();
  const [bought, setBought] = useState();
  const redeem = useAction(redeemOffer, {
    inlineError: true,
    onSuccess(voucher) {
      setBought(voucher);
      asking.close();
    },
  });
  // The list's copy, so that a cost which has changed is the one confirmed next.
  const offer = offers.items.find(({ id }) => id === asking.item?.id) ?? asking.item;

  function ask(chosen) {
    redeem.reset();
    setBought(undefined);
    asking.choose(chosen);
  }

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={offers}
        header={
          <>
            <ReviewNotice wallet={wallet} />
            <RowGroup>
              <ListRow
                icon="ticket-confirmation-outline"
                title={t('rewards.vouchers.title')}
                onPress={() => router.push('/vouchers')}
              />
            </RowGroup>
          </>
        }
        renderItem={(item) => <OfferCard offer={item} wallet={wallet} onRedeem={ask} />}
        empty={{
          icon: 'ticket-percent-outline',
          title: t('rewards.offers.empty'),
          hint: t('rewards.offers.emptyHint'),
        }}
      />
      {offer && (
        <ConfirmSheet
          visible={asking.isOpen}
          title={t('rewards.offers.question')}
          confirmTitle={t('rewards.offers.confirm')}
          busy={redeem.isBusy}
          error={redeem.errorText}
          onConfirm={() => redeem.run(offer)}
          onClose={() => !redeem.isBusy && asking.close()}
          onHidden={() => bought && showing.choose(bought)}
        >
          <OfferTitle offer={offer} />
          <VoucherEnd expiresAt={offer.expiresAt} />
          <ValueRow strong label={t('rewards.spend')} value={format.points(offer.pointsCost)} />
        </ConfirmSheet>
      )}
      {showing.item && (
        <Sheet
          visible={showing.isOpen}
          title={t('rewards.vouchers.yours')}
          text={t('rewards.vouchers.howToUse')}
          footer={<Button title={t('common.done')} onPress={showing.close} />}
          onClose={showing.close}
        >
          <OfferTitle offer={showing.item} />
          <VoucherCode code={showing.item.code} />
          <VoucherEnd expiresAt={showing.item.expiresAt} />
        </Sheet>
      )}
    </Screen>
  );
}
