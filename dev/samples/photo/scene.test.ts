import { expect, test } from 'vitest';
import { createRandom } from '../random';
import { CARD_ASPECT, createUnprojection, projectCorners } from './pose';
import { applyDefect, generateScene } from './scene';

const scenes = ['scan', 'phone', 'hard'].flatMap((tier) =>
  Array.from({ length: 100 }, (_, seed) => generateScene(createRandom(seed, tier), tier)),
);

function isCardInFrame({ pose, frame }) {
  return projectCorners(pose).every(
    ({ x, y }) => x >= 0 && y >= 0 && x <= frame.width && y <= frame.height,
  );
}

test('the whole card is in the frame in every tier', () => {
  expect(scenes.filter((scene) => !isCardInFrame(scene))).toEqual([]);
});

test('a cut-off card always leaves the frame', () => {
  expect(scenes.filter((scene) => isCardInFrame(applyDefect(scene, 'cut_off')))).toEqual([]);
});

test('unprojection inverts projection', () => {
  for (const { pose } of scenes) {
    const [topLeft] = projectCorners(pose);

    expect(createUnprojection(pose)(topLeft.x, topLeft.y)).toEqual({
      x: expect.closeTo(-0.5, 6),
      y: expect.closeTo(-CARD_ASPECT / 2, 6),
    });
  }
});
