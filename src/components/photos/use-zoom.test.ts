import { limitOffset, scaleAround } from './use-zoom';

const FRAME = { width: 400, height: 800 };
const PHOTO = { width: 400, height: 300 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const CENTER = { x: 200, y: 400 };

it('keeps the point under the fingers in place', () => {
  expect(scaleAround(NO_ZOOM, 2, { x: 300, y: 400 }, FRAME)).toEqual({ scale: 2, x: -100, y: 0 });
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a pinch by %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAround(NO_ZOOM, factor, CENTER, FRAME).scale).toBe(expectedScale);
});

it("stops a pan at the photo's edge", () => {
  expect(limitOffset({ scale: 2, x: 999, y: 0 }, PHOTO, FRAME).x).toBe(200);
});

it('keeps a photo that is lower than the frame centred', () => {
  expect(limitOffset({ scale: 2, x: 0, y: 50 }, PHOTO, FRAME).y).toBe(0);
});
