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

/** Returns the largest factor at which `size` fits in `box`; above 1 when it is smaller. */
export function computeFitScale(size: Size, box: Size): number {
  return Math.min(box.width / size.width, box.height / size.height);
}

/** Returns the largest size with the aspect ratio of `size` that fits in `box`. */
export function fitSize(size: Size, box: Size): Size {
  const scale = computeFitScale(size, box);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the largest factor at which `size` fits in the tier's box, in either orientation. */
export function computeTierScale(size: Size, tier: ResolutionTier): number {
  const portraitSize = {
    width: Math.min(size.width, size.height),
    height: Math.max(size.width, size.height),
  };
  return computeFitScale(portraitSize, getPortraitBox(tier));
}

export function isWithinTier(size: Size, tier: ResolutionTier): boolean {
  return computeTierScale(size, tier) >= 1;
}

export function getLowerTier(first: ResolutionTier, second: ResolutionTier): ResolutionTier {
  return first < second ? first : second;
}
