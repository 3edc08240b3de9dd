import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { haptics } from '../../services/haptics';
import { space } from '../../styles/theme';
import { materialLook } from '../../utils/catalogue';
import { firstEstimate } from '../../utils/estimates';
import { Card, Column, Icon, IconDisc, Row, Section, Text, Touchable } from '../ui';
import { WeightEditor } from './WeightEditor';

const APART = { columnGap: space.sm };

function MaterialCard({ material, estimate, onChange, ...editor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasRoom = !useIsCramped();
  const isChosen = Boolean(estimate);
  const accepts = t(`pickupForm.accepts.${material.code}`, { defaultValue: '' });

  function toggle() {
    haptics.select();
    onChange(isChosen ? undefined : firstEstimate(material));
  }

  return (
    <Card selected={isChosen}>
      <Touchable role="checkbox" aria-checked={isChosen} hitSlop={12} onPress={toggle}>
        <Row>
          {hasRoom && <IconDisc {...materialLook(material.code)} />}
          <Column gap="none" grow>
            <Row gap="none" wrap justify="space-between" align="baseline" style={APART}>
              <Text variant="strong">{format.material(material.code)}</Text>
              <Text variant="caption" color="brand">
                {t('pickupForm.rate', { points: format.points(material.pointsPerKg) })}
              </Text>
            </Row>
            {accepts ? (
              <Text variant="small" color="muted">
                {accepts}
              </Text>
            ) : null}
          </Column>
          <Icon
            name={isChosen ? 'check-circle' : 'plus-circle-outline'}
            color={isChosen ? 'primary' : 'outline'}
            size={26}
          />
        </Row>
      </Touchable>
      {isChosen && <WeightEditor material={material} estimate={estimate} onChange={onChange} {...editor} />}
    </Card>
  );
}

export function MaterialsStep({ form: { draft, update, lines, materials, maxKg }, showsProblems }) {
  const { t } = useTranslation();
  const change = (code) => (estimate) =>
    update(({ estimates }) => ({ step: 'materials', estimates: { ...estimates, [code]: estimate } }));

  return (
    <Section title={t('pickupForm.what')} hint={t('pickupForm.whatHint')}>
      {materials.map((material) => (
        <MaterialCard
          key={material.code}
          material={material}
          estimate={draft.estimates[material.code]}
          line={lines.find(({ materialCode }) => materialCode === material.code)}
          maxKg={maxKg}
          showsProblems={showsProblems}
          onChange={change(material.code)}
        />
      ))}
    </Section>
  );
}
