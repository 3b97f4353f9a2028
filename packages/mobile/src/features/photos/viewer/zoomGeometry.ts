// Offsets and focal points are measured from the centre of the viewport, along one axis.

export interface Size {
  width: number;
  height: number;
}

/** The size of an unzoomed image that fits the viewport. */
export function getFittedSize(viewport: Size, aspectRatio: number | null): Size {
  if (!aspectRatio) return viewport;
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** How far the image can move to either side before its edge enters the viewport. */
export function getMaxOffset(scaledLength: number, viewportLength: number): number {
  "worklet";
  return Math.max(0, (scaledLength - viewportLength) / 2);
}

/** The offset that keeps the image point under `focalPoint` in place while the scale changes. */
export function getZoomedOffset(offset: number, focalPoint: number, scaleChange: number): number {
  "worklet";
  return focalPoint - (focalPoint - offset) * scaleChange;
}
