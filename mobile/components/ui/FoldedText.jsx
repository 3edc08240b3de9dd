import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const FOLDED_LINES = 8;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

// A user's text. Empty lines in a row count as one, and many lines wait behind "Show more".
export function FoldedText({ children, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const lines = children
    .split(LINE_BREAK)
    .filter((line, index, all) => line.trim() || all[index - 1]?.trim());
  const isLong = lines.length > FOLDED_LINES;
  return (
    <Column gap="none">
      <Text selectable {...props}>
        {(isOpen ? lines : lines.slice(0, FOLDED_LINES)).join('\n')}
      </Text>
      {isLong && (
        <Button
          small
          variant="plain"
          title={t(isOpen ? 'common.showLess' : 'common.showMore')}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </Column>
  );
}
