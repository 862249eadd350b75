import { createForwardingHeader } from './clientAddress';

export interface ReservationFields {
  itemId: string;
  quantity?: number;
  guestName?: string;
  reservationId?: string;
}

/** Posts the reserve form as a new guest. A reservation responds with status 303. */
export function reserveAsGuest(
  shareUrl: string,
  { quantity = 1, guestName = 'Sigrún', ...ids }: ReservationFields,
  headers = createForwardingHeader(),
): Promise<Response> {
  return fetch(`${shareUrl}/reserve`, {
    method: 'POST',
    headers,
    body: new URLSearchParams({
      ...ids,
      guestName,
      quantity: String(quantity),
    }),
    redirect: 'manual',
  });
}

/** Returns the Cookie header that a browser sends after `response`. */
export function getCookieHeader(response: Response): string {
  return response.headers
    .getSetCookie()
    .map(header => header.split(';')[0])
    .join('; ');
}
