import { applyTouchStep, CENTER, clampZoom, MAX_SCALE, NO_ZOOM, transformZoom } from '../zoom';

const PORTRAIT_VIEWPORT = { width: 400, height: 600 };

const createTouches = (...xs: number[]) => xs.map((x) => ({ x, y: 0 }));

it('a pinch keeps the point between the fingers in place', () => {
  expect(applyTouchStep(NO_ZOOM, createTouches(80, 120), createTouches(60, 140))).toEqual({ scale: 2, x: -100, y: 0 });
});

it('one finger pans without scaling', () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  expect(applyTouchStep(zoom, createTouches(10), createTouches(40))).toEqual({ scale: 2, x: 30, y: 0 });
});

it('a second finger landing does not move the picture', () => {
  expect(applyTouchStep(NO_ZOOM, createTouches(10), createTouches(10, 200))).toBe(NO_ZOOM);
});

it('the scale stays between 1 and the maximum', () => {
  expect([0.1, 100].map((factor) => transformZoom(NO_ZOOM, factor, CENTER, CENTER).scale)).toEqual([1, MAX_SCALE]);
});

it('panning stops at the edge, and a picture that fits stays centred', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 999 }, PORTRAIT_VIEWPORT)).toEqual({ scale: 2, x: 200, y: 0 });
});
