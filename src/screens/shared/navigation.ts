import type { Href } from 'expo-router';

export function getEditorHref(sessionId: string): Href {
  return { pathname: '/editor/[sessionId]', params: { sessionId } };
}

/** This route shows the screen that fits the job's status. Notifications link to it too. */
export function getJobHref(jobId: string): Href {
  return { pathname: '/jobs/[jobId]', params: { jobId } };
}

/** From iOS 26 a swipe anywhere goes back, which would compete with a screen's horizontal drags. */
export const EDGE_ONLY_BACK_SWIPE = { fullScreenGestureEnabled: false };
