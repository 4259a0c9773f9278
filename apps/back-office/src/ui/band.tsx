import { CircleCheck, Info, OctagonAlert, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './band.module.css';
import type { Tone } from './theme';

const icons = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
  info: Info,
  neutral: Info,
};

interface BandProps {
  tone: Tone;
  title: ReactNode;
  role?: 'alert' | 'status';
  children?: ReactNode;
}

export function Band({ tone, title, role, children }: BandProps): ReactNode {
  const Icon = icons[tone];
  return (
    <div className={classes.band} data-tone={tone} role={role}>
      <Icon size={18} className={classes.icon} />
      <div className={classes.body}>
        <strong>{title}</strong>
        {children}
      </div>
    </div>
  );
}
