import { useFormat } from '../../context/AppContext';
import { categoryLook } from '../../utils/catalogue';
import { Card, Column, Divider, IconDisc, Row, Text } from '../ui';

// A request or a booking in a list. `status` is a Pill and `amount` the figure opposite it; children go above them.
export function JobCard({ job, status, amount, onPress, children }) {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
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
    </Card>
  );
}
