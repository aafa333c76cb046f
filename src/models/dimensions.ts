export interface Dimensions {
  width: number;
  height: number;
}

/** Scales `dimensions` up or down to the largest size that fits in `bounds`. */
export function fitDimensions({ width, height }: Dimensions, bounds: Dimensions): Dimensions {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales `dimensions` down until neither side exceeds `maxDimension`. */
export function limitDimensions(dimensions: Dimensions, maxDimension: number): Dimensions {
  return fitDimensions(dimensions, {
    width: Math.min(dimensions.width, maxDimension),
    height: Math.min(dimensions.height, maxDimension),
  });
}
