import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { impactRecord } from '../../services/api/impact';
import { materialLook } from '../../utils/catalogue';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Fact,
  Header,
  HeaderPanel,
  IconDisc,
  Loaded,
  ProgressBar,
  Row,
  Screen,
  Section,
  Stat,
  Text,
} from '../ui';
import MonthlyChart from './MonthlyChart';

const CHART_HEIGHT = 190;

function Lifetime({ impact }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Column gap="none" accessible>
        <Text variant="figure" color="onHeader" align="center">
          {format.kg(impact.co2Kg, 1)}
        </Text>
        <Text color="onHeaderMuted" align="center">
          {t('impact.lifetime')}
        </Text>
      </Column>
      <HeaderPanel>
        <Stat onHeader value={format.kg(impact.kg)} label={t('impact.diverted')} />
        <Stat onHeader value={format.number(impact.pickups)} label={t('impact.pickups')} />
      </HeaderPanel>
    </>
  );
}

function MaterialShare({ material: { materialCode, kg, co2Kg }, heaviestKg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.material(materialCode);
  return (
    <Row>
      <IconDisc {...materialLook(materialCode)} size={40} />
      <Column gap="xs" grow>
        <Row gap="xxs" justify="space-between" wrap>
          <Text variant="strong">{name}</Text>
          <Text variant="strong">{format.kg(kg)}</Text>
        </Row>
        <ProgressBar height={6} value={kg / heaviestKg} label={name} />
        <Text variant="small" color="muted">
          {t('impact.saved', { weight: format.kg(co2Kg, 1) })}
        </Text>
      </Column>
    </Row>
  );
}

function Breakdown({ impact: { materials, months } }) {
  const { t } = useTranslation();
  if (materials.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="sprout-outline"
          title={t('home.activity.empty')}
          hint={t('impact.emptyHint')}
          action={{ title: t('common.tabs.bookPickup'), onPress: () => router.push('/book-pickup') }}
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <Section title={t('impact.monthly')} hint={t('impact.monthlyHint')}>
          <MonthlyChart months={months} height={CHART_HEIGHT} />
        </Section>
      </Card>
      <Card>
        <Section title={t('impact.byMaterial')}>
          {materials.map((material) => (
            <MaterialShare key={material.materialCode} material={material} heaviestKg={materials[0].kg} />
          ))}
        </Section>
      </Card>
      <Fact icon="information-outline" text={t('impact.source')} />
      <Button
        variant="tinted"
        icon="account-group-outline"
        title={t('impact.share')}
        onPress={() => router.push('/feed/new?impact=1')}
      />
    </>
  );
}

export default function ImpactScreen() {
  const { t } = useTranslation();
  const query = useRecord(impactRecord);
  const header = <Header title={t('impact.title')}>{query.data && <Lifetime impact={query.data} />}</Header>;
  return (
    <Screen overlap={Boolean(query.data)} header={header} onRefresh={query.refetch}>
      <Loaded query={query}>{(impact) => <Breakdown impact={impact} />}</Loaded>
    </Screen>
  );
}
