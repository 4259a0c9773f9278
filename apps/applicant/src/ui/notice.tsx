import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { sizes, spacing, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

/** A tinted band that is announced when it appears. `children` are its actions. */
export function Notice({ tone, title, message, icon = tone, children }: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(message ? `${title}. ${message}` : title);
  const toneStyle = { backgroundColor: colors[`${tone}Surface`], borderColor: colors[tone] };
  return (
    <Column gap="sm" style={[styles.band, toneStyle]}>
      <Column gap="xs" role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}>
        <Row gap="sm" align="flex-start">
          <Icon name={icon} color={tone} />
          <Text variant="label">{title}</Text>
        </Row>
        {message ? (
          <Text variant="hint" color="text">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { padding: spacing.lg, borderLeftWidth: sizes.thickRule },
});
