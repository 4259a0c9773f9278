import { wording, type Locale, type Status } from '@voter/rules';
import { Ban, Check, Eye, Inbox, Pencil, TriangleAlert, X, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocale } from '../locales/use-locale';
import classes from './stamp.module.css';
import type { Tone } from './theme';

export interface StampStyle {
  tone: Tone;
  icon: LucideIcon;
}

export function Stamp({ tone, icon: Icon, label }: StampStyle & { label: string }): ReactNode {
  return (
    <span className={classes.stamp} data-tone={tone}>
      <Icon size={13} strokeWidth={2.75} />
      {label}
    </span>
  );
}

const statusStyles: Record<Status, StampStyle> = {
  draft: { tone: 'neutral', icon: Pencil },
  submitted: { tone: 'info', icon: Inbox },
  in_review: { tone: 'info', icon: Eye },
  observed: { tone: 'warning', icon: TriangleAlert },
  accepted: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function StatusStamp({ status, locale }: { status: Status; locale?: Locale }): ReactNode {
  const staffLocale = useLocale();
  return (
    <Stamp {...statusStyles[status]} label={wording[locale ?? staffLocale].statuses[status]} />
  );
}
