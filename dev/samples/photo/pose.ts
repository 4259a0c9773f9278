import { CARD_SIZE } from '../card/design';
import type { Point } from '../svg';

/** In card widths: a phone about 15 cm above the card. */
const CAMERA_DISTANCE = 1.8;
export const CARD_ASPECT = CARD_SIZE.height / CARD_SIZE.width;

/** Where the card lies in the photo. Angles are in radians. */
export interface Pose {
  center: Point;
  /** The card's width in pixels, before tilt. */
  width: number;
  rotation: number;
  yaw: number;
  pitch: number;
}

/** Returns the pixel positions of the card's four corners. */
export function projectCorners({ center, width, rotation, yaw, pitch }: Pose): Point[] {
  return [-0.5, 0.5].flatMap((u) =>
    [-CARD_ASPECT / 2, CARD_ASPECT / 2].map((v) => {
      const depth = 1 + (u * Math.sin(yaw) + v * Math.sin(pitch)) / CAMERA_DISTANCE;
      const x = (width * u * Math.cos(yaw)) / depth;
      const y = (width * v * Math.cos(pitch)) / depth;
      return {
        x: center.x + x * Math.cos(rotation) - y * Math.sin(rotation),
        y: center.y + x * Math.sin(rotation) + y * Math.cos(rotation),
      };
    }),
  );
}

/** Returns the inverse projection: from a pixel to card widths from the card's centre. */
export function createUnprojection(pose: Pose): (x: number, y: number) => Point {
  const { center, width, rotation, yaw, pitch } = pose;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const scaleU = 1 / (width * Math.cos(yaw));
  const scaleV = 1 / (width * Math.cos(pitch));
  const slopeU = Math.sin(yaw) / CAMERA_DISTANCE;
  const slopeV = Math.sin(pitch) / CAMERA_DISTANCE;

  return (x, y) => {
    const u = ((x - center.x) * cosine + (y - center.y) * sine) * scaleU;
    const v = ((y - center.y) * cosine - (x - center.x) * sine) * scaleV;
    const depth = 1 / (1 - u * slopeU - v * slopeV);
    return { x: u * depth, y: v * depth };
  };
}
