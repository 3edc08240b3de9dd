import { useFormat } from '../../context/AppContext';
import { space } from '../../styles/theme';
import { categoryLook } from '../../utils/catalogue';
import { Card, Column, Divider, IconDisc, Row, Text, Touchable } from '../ui';

// Reaches out to the card's edges.
const BODY = { gap: space.md, margin: -space.lg, padding: space.lg };

// A request or a booking in a list. `status` is a Pill and `amount` the figure opposite it; children go above them,
// and `controls` below.
export function JobCard({ job, status, amount, onPress, controls, children }) {
  const format = useFormat();
  return (
    <Card>
      <Touchable onPress={onPress} style={BODY}>
        <Row>
          <IconDisc {...categoryLook(job.category)} size={44} />
          <Column gap="none" grow>
            <Text variant="heading">{format.category(job.category)}</Text>
            <Text variant="small" color="muted">
              {format.window(job.windowStart, job.windowEnd)}
            </Text>
          </Column>
        </Row>
        <Text numberOfLines={2}>{job.description}</Text>
        {children}
        <Divider />
        <Row justify="space-between" wrap>
          {status}
          {amount ? <Text variant="strong">{amount}</Text> : null}
        </Row>
      </Touchable>
      {controls}
    </Card>
  );
}
