import { randomBytes } from 'node:crypto';

/**
 * Returns the header with which a trusted proxy names a client. Each call names another /64 of the
 * IPv6 documentation range, so simulated users do not share a rate limit.
 */
export function createForwardingHeader(): Record<string, string> {
  const groups = [randomBytes(2), randomBytes(2)].map(bytes =>
    bytes.toString('hex'),
  );
  return { 'X-Forwarded-For': `2001:db8:${groups.join(':')}::1` };
}
