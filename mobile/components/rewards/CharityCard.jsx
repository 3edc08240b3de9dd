import { Avatar, Card, ListRow, Text } from '../ui';

export const CharityCard = ({ charity: { name, description, logoUrl }, children }) => (
  <Card>
    <ListRow
      flush
      icon="hand-heart-outline"
      tone="info"
      start={logoUrl ? <Avatar url={logoUrl} size={40} /> : undefined}
      title={name}
    />
    <Text color="muted">{description}</Text>
    {children}
  </Card>
);
