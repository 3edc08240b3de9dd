import { useFormat } from '../../context/AppContext';
import { materialLook } from '../../utils/catalogue';
import { Pill, Row } from '../ui';

// `items` are `{ materialCode, kg }`, as in a pickup's `estItems`.
export function MaterialMix({ items }) {
  const format = useFormat();
  return (
    <Row gap="xs" wrap>
      {items.map(({ materialCode, kg }) => (
        <Pill
          key={materialCode}
          text={`${format.material(materialCode)} · ${format.kg(kg)}`}
          {...materialLook(materialCode)}
        />
      ))}
    </Row>
  );
}
