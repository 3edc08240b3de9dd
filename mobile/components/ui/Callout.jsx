import { useIsCramped } from '../../hooks/useIsCramped';
import { radius, space, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = { brand: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };
const SHAPE = { padding: space.md + 2, borderRadius: radius.md };

// Children, such as a button, go beneath the words.
export function Callout({ tone = 'info', icon, title, text, children }) {
  const backgroundColor = useTheme().tones[tone].tint;
  const hasRoom = !useIsCramped();
  return (
    <Column role={tone === 'danger' ? 'alert' : undefined} style={[SHAPE, { backgroundColor }]}>
      <Row align="flex-start">
        {hasRoom && <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} color={tone} />}
        <Column gap="xxs" grow>
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="small" color={title ? 'text' : tone}>
              {text}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}
