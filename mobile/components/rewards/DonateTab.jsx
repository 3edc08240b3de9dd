import { pointsToMinor } from '@greenstoop/core/money.js';
import { donationProblem, MIN_DONATION_POINTS } from '@greenstoop/core/rewards.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useChosen } from '../../hooks/useChosen';
import { usePagedList } from '../../hooks/useData';
import { charityList, donate } from '../../services/api/rewards';
import { Button, Callout, ConfirmSheet, PagedList, Screen } from '../ui';
import { ReviewNotice } from '../wallet/ReviewNotice';
import { CharityCard } from './CharityCard';
import { PointsField, readPoints } from './PointsField';

const SHORTCUTS = [1, 2.5, 5].map((times) => times * MIN_DONATION_POINTS);

export function DonateTab({ header, wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minorDigits } = useConfig();
  const charities = usePagedList(charityList);
  const asking = useChosen();
  const [typed, setTyped] = useState('');
  const give = useAction(donate, {
    inlineError: true,
    success: t('rewards.donate.thanks'),
    onSuccess: asking.close,
  });

  const { charity, balance = 0 } = asking.item ?? {};
  const { points, problem } = readPoints(typed, (value) => donationProblem(value, balance));
  const isShort = wallet.pointsBalance < MIN_DONATION_POINTS;

  function ask(chosen) {
    give.reset();
    setTyped(String(MIN_DONATION_POINTS));
    asking.choose({ charity: chosen, balance: wallet.pointsBalance });
  }

  const shortNotice = isShort && (
    <Callout
      text={t('rewards.problems.below_donation_minimum', { limit: format.points(MIN_DONATION_POINTS) })}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={charities}
        header={wallet.isUnderReview ? <ReviewNotice wallet={wallet} /> : shortNotice}
        renderItem={(item) => (
          <CharityCard charity={item}>
            <Button
              small
              variant="tinted"
              title={t('rewards.tabs.donate')}
              label={t('rewards.donate.to', { name: item.name })}
              disabled={isShort || wallet.isUnderReview}
              needsNetwork
              onPress={() => ask(item)}
            />
          </CharityCard>
        )}
        empty={{
          icon: 'hand-heart-outline',
          title: t('rewards.donate.empty'),
          hint: t('rewards.donate.emptyHint'),
        }}
      />
      <ConfirmSheet
        visible={asking.isOpen}
        title={t('rewards.donate.to', { name: charity?.name })}
        confirmTitle={
          problem ? t('rewards.tabs.donate') : t('rewards.donate.confirm', { points: format.points(points) })
        }
        disabled={Boolean(problem)}
        busy={give.isBusy}
        error={give.errorText}
        onConfirm={() => give.run({ charity, points })}
        onClose={() => !give.isBusy && asking.close()}
      >
        <PointsField
          label={t('rewards.donate.points')}
          hint={
            !problem &&
            t('rewards.donate.worth', { amount: format.money(pointsToMinor(points, minorDigits)) })
          }
          problem={problem}
          shortcuts={[...SHORTCUTS.filter((value) => value < balance), balance]}
          value={typed}
          onChange={setTyped}
        />
      </ConfirmSheet>
    </Screen>
  );
}
