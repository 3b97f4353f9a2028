import { getFittedSize, getMaxOffset, getZoomedOffset } from "./zoomGeometry.ts";

test.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])("an image of aspect ratio %d fits the viewport", (aspectRatio, expectedSize) => {
  expect(getFittedSize({ width: 400, height: 800 }, aspectRatio)).toEqual(expectedSize);
});

test("an image moves by half of its excess length", () => {
  expect(getMaxOffset(1000, 400)).toBe(300);
});

test("an image that is shorter than the viewport stays centred", () => {
  expect(getMaxOffset(500, 800)).toBe(0);
});

test("the image point under the focal point stays in place", () => {
  const [offset, scale, imagePoint] = [30, 2, 50];
  const focalPoint = offset + imagePoint * scale;

  const zoomedOffset = getZoomedOffset(offset, focalPoint, 1.5);

  expect(zoomedOffset + imagePoint * scale * 1.5).toBe(focalPoint);
});
