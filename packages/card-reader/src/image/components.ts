import type { Point } from './box';
import type { GrayImage } from './gray-image';

/** Consecutive set pixels of row `y`; `end` is exclusive. */
interface Run {
  y: number;
  start: number;
  end: number;
}

export type Component = Run[];

/** The area, centroid and covariance of a component's pixels. */
export interface Moments extends Point {
  area: number;
  varianceX: number;
  varianceY: number;
  covariance: number;
}

function findRuns({ pixels, width, height }: GrayImage): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    for (let start = row.indexOf(1); start !== -1;) {
      let end = start + 1;
      while (end < width && row[end] === 1) end++;
      runs.push({ y, start, end });
      start = row.indexOf(1, end);
    }
  }
  return runs;
}

/** Finds the 4-connected groups of pixels equal to 1, by union-find over their runs. */
export function findComponents(mask: GrayImage): Component[] {
  const runs = findRuns(mask);
  const parents = new Int32Array(runs.length).map((_, index) => index);

  function findRoot(index: number): number {
    let root = index;
    while (parents[root] !== root) {
      // Path halving.
      const grandparent = parents[parents[root] ?? 0] ?? 0;
      parents[root] = grandparent;
      root = grandparent;
    }
    return root;
  }

  let firstCandidate = 0;
  runs.forEach((run, index) => {
    for (let candidate = firstCandidate; candidate < index; candidate++) {
      const above = runs[candidate];
      if (!above || above.y === run.y) break;
      if (above.y < run.y - 1 || above.end <= run.start) firstCandidate = candidate + 1;
      else if (above.start < run.end) parents[findRoot(index)] = findRoot(candidate);
      else break;
    }
  });

  const componentsByRoot = new Map<number, Component>();
  runs.forEach((run, index) => {
    const root = findRoot(index);
    const component = componentsByRoot.get(root);
    if (component) component.push(run);
    else componentsByRoot.set(root, [run]);
  });
  return [...componentsByRoot.values()];
}

export function measureMoments(component: Component): Moments {
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const run of component) {
    const length = run.end - run.start;
    const x = (run.start + run.end) / 2;
    const y = run.y + 0.5;
    sums.area += length;
    sums.x += length * x;
    sums.y += length * y;
    // A uniform segment has a variance of its squared length over 12.
    sums.xx += length * (x * x + (length * length) / 12);
    sums.yy += length * (y * y + 1 / 12);
    sums.xy += length * x * y;
  }
  const { area } = sums;
  const x = sums.x / area;
  const y = sums.y / area;
  return {
    area,
    x,
    y,
    varianceX: sums.xx / area - x * x,
    varianceY: sums.yy / area - y * y,
    covariance: sums.xy / area - x * y,
  };
}

/** The length, along a unit vector, of the solid rectangle that has these moments. */
export function getExtent(moments: Moments, unitX: number, unitY: number): number {
  const { varianceX, varianceY, covariance } = moments;
  const variance =
    varianceX * unitX * unitX + varianceY * unitY * unitY + 2 * covariance * unitX * unitY;
  return Math.sqrt(12 * variance);
}

/** The angle of the axis along which a component spreads most. */
export function getPrincipalAngle({ varianceX, varianceY, covariance }: Moments): number {
  return Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}
