import type { Random } from '../random';
import type { Point, Size } from '../svg';
import { projectCorners, type Pose } from './pose';

export type PhotoTier = 'scan' | 'phone' | 'hard';
export type PhotoDefect = 'blurred' | 'dark' | 'glare' | 'too_small' | 'cut_off' | 'not_a_card';

/** Positions and lengths are in card widths from the card's centre, unless stated otherwise. */
export interface Scene {
  /** In pixels. */
  frame: Size;
  pose: Pose;
  hasTexturedSurface: boolean;
  exposure: number;
  /** Red gain and blue loss of the light. */
  warmth: number;
  /** Change of exposure across the frame. */
  gradient: Point;
  shadow: { normal: Point; offset: number; softness: number; strength: number } | null;
  /** A `strength` over 1 saturates the middle of the spot. */
  glare: { center: Point; radius: number; strength: number } | null;
  /** In pixels. */
  blurSigma: number;
  /** In 8-bit levels. */
  noiseAmplitude: number;
  jpegQuality: number;
}

const DEGREE = Math.PI / 180;

export function generateScene(random: Random, tier: PhotoTier, longSide?: number): Scene {
  return tier === 'scan'
    ? generateScan(random, longSide ?? random.integer(1000, 1500))
    : generatePhoto(random, tier === 'hard', longSide ?? random.pick([1600, 2000, 2000]));
}

export function applyDefect(scene: Scene, defect?: PhotoDefect): Scene {
  const { pose, frame } = scene;
  switch (defect) {
    case 'blurred':
      return { ...scene, blurSigma: pose.width / 110 };
    case 'dark':
      return { ...scene, exposure: 0.07, glare: null, noiseAmplitude: 9 };
    case 'glare':
      return { ...scene, glare: { center: { x: 0.1, y: 0.16 }, radius: 0.34, strength: 3 } };
    case 'too_small':
      return { ...scene, pose: { ...pose, width: Math.max(frame.width, frame.height) * 0.12 } };
    case 'cut_off': {
      const center = { x: frame.width - pose.width * 0.12, y: frame.height / 2 };
      return { ...scene, pose: { ...pose, rotation: 0, center } };
    }
    default:
      return scene;
  }
}

function generateScan(random: Random, longSide: number): Scene {
  const frame = { width: longSide, height: Math.round(longSide * random.float(0.66, 0.74)) };
  const width = longSide * random.float(0.84, 0.96);
  const rotation = random.float(-1.5, 1.5) * DEGREE;
  return {
    frame,
    pose: fitInFrame(random, frame, { width, rotation, yaw: 0, pitch: 0 }),
    hasTexturedSurface: false,
    exposure: random.float(0.95, 1.02),
    warmth: 0,
    gradient: { x: 0, y: 0 },
    shadow: null,
    glare: null,
    blurSigma: random.float(0.3, 0.6),
    noiseAmplitude: 2,
    jpegQuality: random.integer(80, 92),
  };
}

function generatePhoto(random: Random, isHard: boolean, longSide: number): Scene {
  const shortSide = Math.round(longSide * 0.75);
  const frame = random.boolean(0.25)
    ? { width: shortSide, height: longSide }
    : { width: longSide, height: shortSide };
  const maxTilt = (isHard ? 26 : 15) * DEGREE;
  const degrees = isHard
    ? random.integer(0, 3) * 90 + random.float(-35, 35)
    : random.float(-12, 12);
  const shadowAngle = random.float(0, 360) * DEGREE;
  const shadow = {
    normal: { x: Math.cos(shadowAngle), y: Math.sin(shadowAngle) },
    offset: random.float(-0.1, 0.35),
    softness: isHard ? random.float(0.02, 0.15) : random.float(0.15, 0.5),
    strength: isHard ? random.float(0.3, 0.55) : random.float(0.1, 0.3),
  };
  const glare = {
    center: { x: random.float(-0.45, 0.45), y: random.float(-0.28, 0.28) },
    radius: random.float(0.12, 0.28),
    strength: random.float(0.5, 1),
  };

  return {
    frame,
    pose: fitInFrame(random, frame, {
      width: isHard ? longSide * random.float(0.3, 0.6) : frame.width * random.float(0.45, 0.85),
      rotation: degrees * DEGREE,
      yaw: random.float(-maxTilt, maxTilt),
      pitch: random.float(-maxTilt, maxTilt),
    }),
    hasTexturedSurface: true,
    exposure: random.float(isHard ? 0.62 : 0.76, 0.98),
    warmth: random.float(-0.04, 0.09),
    gradient: { x: random.float(-0.3, 0.3), y: random.float(-0.3, 0.3) },
    shadow: random.boolean(isHard ? 0.7 : 0.4) ? shadow : null,
    glare: isHard && random.boolean(0.7) ? glare : null,
    blurSigma: (random.float(0.6, 1.4) * longSide) / 2000,
    noiseAmplitude: random.float(3, isHard ? 12 : 8),
    jpegQuality: random.integer(isHard ? 62 : 72, 88),
  };
}

/** Positions the card at random with all four corners in the frame, shrinking it if it must. */
function fitInFrame(random: Random, frame: Size, pose: Omit<Pose, 'center'>): Pose {
  const corners = projectCorners({ ...pose, center: { x: 0, y: 0 } });
  const halfWidth = Math.max(...corners.map(({ x }) => Math.abs(x))) * 1.02;
  const halfHeight = Math.max(...corners.map(({ y }) => Math.abs(y))) * 1.02;
  const scale = Math.min(1, frame.width / 2 / halfWidth, frame.height / 2 / halfHeight);
  const center = {
    x: random.float(halfWidth * scale, frame.width - halfWidth * scale),
    y: random.float(halfHeight * scale, frame.height - halfHeight * scale),
  };
  return { ...pose, width: pose.width * scale, center };
}
