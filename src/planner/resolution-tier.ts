export interface Size {
  width: number;
  height: number;
}

/** The short side of a 9:16 bounding box, which applies in either orientation. */
export type ResolutionTier = 1080 | 720 | 540 | 360;

export const CANVAS_ASPECT_RATIO = 9 / 16;

export function getPortraitBox(tier: ResolutionTier): Size {
  return { width: tier, height: tier / CANVAS_ASPECT_RATIO };
}

/** Returns the factor that makes `size` touch the tier's box; above 1 when it is smaller. */
export function computeTierScale(size: Size, tier: ResolutionTier): number {
  const box = getPortraitBox(tier);
  return Math.min(
    box.width / Math.min(size.width, size.height),
    box.height / Math.max(size.width, size.height),
  );
}

export function isWithinTier(size: Size, tier: ResolutionTier): boolean {
  return computeTierScale(size, tier) >= 1;
}

export function getLowerTier(first: ResolutionTier, second: ResolutionTier): ResolutionTier {
  return first < second ? first : second;
}
