export const VIEWPORT_NAMES = ['390x844', '360x640', '430x932'] as const;

export type ViewportName = (typeof VIEWPORT_NAMES)[number];

interface PhoneViewport {
  size: { width: number; height: number };
  /** The safe-area insets of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const PHONE_VIEWPORTS: Record<ViewportName, PhoneViewport> = {
  '390x844': { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '360x640': { size: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  '430x932': { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export const DEFAULT_VIEWPORT_NAME: ViewportName = '390x844';
