import { useFormat } from '../../context/AppContext';
import { space } from '../../styles/theme';
import { categoryLook } from '../../utils/catalogue';
import { Card, Divider, ListRow, Row, Text, Touchable } from '../ui';

// Reaches out to the card's edges.
const BODY = { gap: space.md, margin: -space.lg, padding: space.lg };

// A request or a booking in a list. `status` is a Pill and `amount` the figure opposite it; children go above them,
// and `controls` below.
export function JobCard({ job, status, amount, onPress, controls, children }) {
  const format = useFormat();
  return (
    <Card>
      <Touchable onPress={onPress} style={BODY}>
        <ListRow
          flush
          variant="heading"
          {...categoryLook(job.category)}
          title={format.category(job.category)}
          subtitle={format.window(job.windowStart, job.windowEnd)}
        />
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
