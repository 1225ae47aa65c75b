import type { Size } from '../../planner/resolution-tier';

/** Returns the largest size with the shape of `content` that fits in `box`. */
export function fitSize(content: Size, box: Size): Size {
  const scale = Math.min(box.width / content.width, box.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
