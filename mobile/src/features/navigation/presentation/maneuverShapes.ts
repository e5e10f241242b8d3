import type { Maneuver } from '@/core/http/generated/types.gen';

export const VIEW_BOX_SIZE = 48;

/** Stroked paths in the view box. The vehicle enters from the bottom. */
export interface ManeuverShape {
  path: string;
  /** The arrowhead. Its angle is clockwise from straight ahead. */
  tip?: { x: number; y: number; angleDeg: number };
  /** A road that the vehicle does not take. */
  otherRoadPath?: string;
  isMirrored?: boolean;
}

const STRAIGHT = { path: 'M24 43V6', tip: { x: 24, y: 5, angleDeg: 0 } };
const SLIGHT_RIGHT = { path: 'M15 43V32q0-4 3-7L34 9', tip: { x: 35, y: 8, angleDeg: 45 } };
const RIGHT = { path: 'M10 43V25a10 10 0 0 1 10-10H39', tip: { x: 40, y: 15, angleDeg: 90 } };
const SHARP_RIGHT = { path: 'M10 43V12c0-5 4-6 7-3L38 30', tip: { x: 39, y: 31, angleDeg: 135 } };
const KEEP_RIGHT = {
  path: 'M22 43V32q0-4 3-7L40 10',
  tip: { x: 41, y: 9, angleDeg: 45 },
  otherRoadPath: 'M22 32q0-4-3-7L6 12',
};

/** Traffic keeps left, so the U-turn goes to the right and the roundabout runs clockwise. */
export const MANEUVER_SHAPES: Record<Maneuver, ManeuverShape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slight_right: SLIGHT_RIGHT,
  right: RIGHT,
  sharp_right: SHARP_RIGHT,
  keep_right: KEEP_RIGHT,
  slight_left: { ...SLIGHT_RIGHT, isMirrored: true },
  left: { ...RIGHT, isMirrored: true },
  sharp_left: { ...SHARP_RIGHT, isMirrored: true },
  keep_left: { ...KEEP_RIGHT, isMirrored: true },
  u_turn: { path: 'M9 43V18a12 12 0 0 1 24 0V37', tip: { x: 33, y: 38, angleDeg: 180 } },
  merge: {
    path: 'M12 43c0-11 12-10 12-21V6',
    tip: STRAIGHT.tip,
    otherRoadPath: 'M36 43c0-11-12-10-12-21',
  },
  roundabout: {
    path: 'M22 44V36A16 16 0 1 1 37 25.5L35 32M31.5 24.5L35 32.5L43 28.5Z',
    otherRoadPath: 'M38 20A16 16 0 0 1 22 36',
  },
  arrive: {
    path: 'M24 43S10 30 10 19a14 14 0 0 1 28 0C38 30 24 43 24 43ZM22 19a2 2 0 0 0 4 0a2 2 0 0 0-4 0',
  },
};
