import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './sheet.module.css';

export interface SheetTransform {
  zoom: number;
  /** In degrees, a multiple of 90. */
  rotation: number;
}

interface SheetProps extends SheetTransform {
  /** Width over height, before rotation. */
  aspectRatio: number;
  fit: 'contain' | 'width';
  children: ReactNode;
}

/** Reserves the rotated, zoomed size in the layout, so that every part can be scrolled to. */
export function Sheet({ aspectRatio, fit, zoom, rotation, children }: SheetProps): ReactNode {
  const isSideways = rotation % 180 !== 0;
  return (
    <Box
      className={classes.sheet}
      mod={{ fit, sideways: isSideways }}
      style={{
        '--aspect-ratio': String(isSideways ? 1 / aspectRatio : aspectRatio),
        '--zoom': String(zoom),
        '--rotation': `${rotation}deg`,
      }}
    >
      {children}
    </Box>
  );
}
