import { DemoMark } from '../demo/DemoMark';
import { Bell } from '../notices/Bell';
import { HeaderExtras } from '../ui/Header';

const EXTRAS = { everywhere: <DemoMark />, onTabs: <Bell /> };

export function HeaderParts({ children }) {
  return <HeaderExtras value={EXTRAS}>{children}</HeaderExtras>;
}
