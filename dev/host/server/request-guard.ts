import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost):\d+$/;

/** The `Host` check stops DNS rebinding. The `Origin` check stops requests from other sites. */
export function isSameOriginRequest({ headers: { host, origin } }: IncomingMessage): boolean {
  if (host === undefined || !LOOPBACK_HOST_PATTERN.test(host)) {
    return false;
  }
  return origin === undefined || origin === `http://${host}`;
}
