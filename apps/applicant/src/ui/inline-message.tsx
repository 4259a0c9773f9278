import { memo, type ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import type { Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface InlineMessageProps {
  text: string;
  /** A message with a tone is bold and announced; one without is a muted footnote. */
  tone?: Tone;
  icon?: IconName;
}

export const InlineMessage = memo(function InlineMessage({
  text,
  tone,
  icon = tone ?? 'info',
}: InlineMessageProps): ReactNode {
  useAnnouncement(tone && text);
  const color = tone ?? 'mutedText';
  const role = tone === 'danger' || tone === 'warning' ? 'alert' : 'status';
  return (
    <Row gap="sm" align="flex-start" role={tone && role}>
      <Icon name={icon} color={color} size={22} />
      <Text variant={tone ? 'caption' : 'hint'} color={color}>
        {text}
      </Text>
    </Row>
  );
});
