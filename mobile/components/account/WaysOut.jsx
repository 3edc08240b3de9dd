import { HelpButton } from '../help/HelpButton';
import { Column, Row } from '../ui';
import { DeletionButton } from './DeletionButton';
import { SignOutButton } from './SignOutButton';

// What Profile offers, for someone who has not got as far as Profile.
export function WaysOut() {
  return (
    <Column gap="none">
      <Row gap="none" justify="center" wrap>
        <HelpButton />
        <SignOutButton variant="plain" />
      </Row>
      <DeletionButton variant="dangerPlain" />
    </Column>
  );
}
