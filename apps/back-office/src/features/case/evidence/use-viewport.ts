import { clamp } from '@mantine/hooks';
import { useState, type ComponentProps } from 'react';
import { flushSync } from 'react-dom';

const ZOOM_STEP = 1.5;
const MAX_ZOOM = ZOOM_STEP ** 5;

interface Viewport {
  zoom: number;
  zoomIn: () => void;
  zoomOut: () => void;
  viewportProps: ComponentProps<'div'>;
}

/** Zoom for a scrolling element, with double-click to zoom on a point and drag to pan. */
export function useViewport(): Viewport {
  const [element, setElement] = useState<HTMLDivElement | null>(null);
  const [zoom, setZoom] = useState(1);

  /** The content under `anchor`, by default the centre, stays where it is. */
  function changeZoom(requestedZoom: number, anchor?: { x: number; y: number }): void {
    if (!element) return;
    const nextZoom = clamp(requestedZoom, 1, MAX_ZOOM);
    const factor = nextZoom / zoom;
    const { x, y } = anchor ?? { x: element.clientWidth / 2, y: element.clientHeight / 2 };
    const before = getContentOffset(element);
    flushSync(() => setZoom(nextZoom));
    const after = getContentOffset(element);
    element.scrollBy(after.x + (x - before.x) * factor - x, after.y + (y - before.y) * factor - y);
  }

  return {
    zoom,
    zoomIn: () => changeZoom(zoom * ZOOM_STEP),
    zoomOut: () => changeZoom(zoom / ZOOM_STEP),
    viewportProps: {
      ref: setElement,
      onDoubleClick: ({ currentTarget, clientX, clientY }) => {
        const { x, y } = currentTarget.getBoundingClientRect();
        changeZoom(zoom > 1 ? 1 : ZOOM_STEP ** 2, { x: clientX - x, y: clientY - y });
      },
      onPointerMove: ({ currentTarget, pointerType, buttons, movementX, movementY }) => {
        if (pointerType === 'mouse' && buttons === 1)
          currentTarget.scrollBy(-movementX, -movementY);
      },
    },
  };
}

function getContentOffset(viewport: HTMLElement): { x: number; y: number } {
  const viewportBox = viewport.getBoundingClientRect();
  const contentBox = viewport.firstElementChild?.getBoundingClientRect() ?? viewportBox;
  return { x: contentBox.x - viewportBox.x, y: contentBox.y - viewportBox.y };
}
