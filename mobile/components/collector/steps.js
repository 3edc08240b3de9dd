import { serverNow } from '../../services/api/config';
import { haptics } from '../../services/haptics';
import { queueStep } from '../../services/outboxSender';

// A step may reach the server much later, so it carries its own time.
export const stepTime = () => new Date(serverNow()).toISOString();

export function takeStep(job, action, position) {
  haptics.success();
  queueStep(job, action, { ...position, at: stepTime() });
}
