import { getBounds, getCorners, toBoxOffset, toPhotoPoint, type Box } from '../image/box';
import { FRONT_TEXT_WIDTH_IN_CAP_HEIGHTS, type TextRegion } from './text-regions';

const MAX_REGION_COUNT = 3;
const FRAME_INPUT_LONG_SIDE = 800;

/** A part of the photo for the detector, at `scale` photo pixels for each input pixel. */
export interface View {
  box: Box;
  scale: number;
  region?: TextRegion;
}

/** Lengths are in cap heights; a card measures about 45 by 28. */
interface Framing {
  margin: number;
  /** Text of this size is in view, whichever part of it the region is. */
  textWidth: number;
  textHeight: number;
  inputCapHeight: number;
}

const TIGHT_FRAMING: Framing = {
  margin: 2,
  textWidth: FRONT_TEXT_WIDTH_IN_CAP_HEIGHTS,
  textHeight: 27,
  inputCapHeight: 9,
};
const WIDE_FRAMING: Framing = { margin: 6, textWidth: 46, textHeight: 34, inputCapHeight: 12 };

function frameRegion(region: TextRegion, frame: Box, framing: Framing): View {
  const { capHeight } = region;
  const getHalfLength = (regionLength: number, textLength: number): number =>
    regionLength / 2 + Math.max(framing.margin * capHeight, textLength * capHeight - regionLength);
  const halfWidth = getHalfLength(region.width, framing.textWidth);
  const halfHeight = getHalfLength(region.height, framing.textHeight);

  const limits = getBounds(getCorners(frame).map((corner) => toBoxOffset(region, corner)));
  const left = Math.max(-halfWidth, limits.left - capHeight);
  const right = Math.min(halfWidth, limits.right + capHeight);
  const top = Math.max(-halfHeight, limits.top - capHeight);
  const bottom = Math.min(halfHeight, limits.bottom + capHeight);
  const center = toPhotoPoint(region, { x: (left + right) / 2, y: (top + bottom) / 2 });
  return {
    box: { ...center, width: right - left, height: bottom - top, angle: region.angle },
    scale: capHeight / framing.inputCapHeight,
    region,
  };
}

/** A wider and finer view, for a second attempt. */
export function createWideView(region: TextRegion, frame: Box): View {
  return frameRegion(region, frame, WIDE_FRAMING);
}

/** Where to look for a card, in order: each likely region, then the whole frame both ways. */
export function listViews(regions: readonly TextRegion[], frame: Box): View[] {
  const regionViews = [
    ...regions
      .slice(0, MAX_REGION_COUNT)
      .map((region) => frameRegion(region, frame, TIGHT_FRAMING)),
    ...regions.slice(0, 1).map((region) => createWideView(region, frame)),
  ];
  const scale = Math.max(frame.width, frame.height) / FRAME_INPUT_LONG_SIDE;
  const turnedFrame = { ...frame, width: frame.height, height: frame.width, angle: Math.PI / 2 };
  return [...regionViews, { box: frame, scale }, { box: turnedFrame, scale }];
}
