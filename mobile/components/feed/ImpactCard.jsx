import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { radius, space } from '../../styles/theme';
import { Gradient, Icon, Row, Stat } from '../ui';

export function ImpactCard({ impact }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Gradient style={styles.card}>
      <Row gap="sm">
        <Stat onHeader value={format.kg(impact.co2Kg, 1)} label={t('impact.co2')} />
        <Icon name="leaf" size={28} color="highlight" />
        <Stat onHeader value={format.kg(impact.kg, 1)} label={t('impact.diverted')} />
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg, borderRadius: radius.md } });
