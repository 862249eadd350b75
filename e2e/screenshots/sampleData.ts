import type { MemberClient } from '../../dev/memberClient';
import type { GiftListDetail } from '../../src/types/generated';

export const LONG_TITLE =
  'Brúðkaupsveisla Aðalheiðar Þorsteinsdóttur og Grzegorza Brzęczyszczykiewicza';

export const LONG_ITEM_NAME =
  'Handsmíðaður steypujárnspottur með emaleruðu loki og eikarhandföngum, 28 cm, dökkgrænn, fyrir spanhellu og bakaraofninn.';

/** A list with the longest texts, and a gift without an image or a price. */
export async function seedExtremeList(
  owner: MemberClient,
): Promise<GiftListDetail> {
  const list = await owner.createList({
    title: LONG_TITLE,
    eventDate: '2030-09-28',
  });
  await owner.createItem(list.id, {
    name: LONG_ITEM_NAME,
    shop: 'Verslun Guðsteins Eyjólfssonar við Laugaveg',
    url: 'https://shop.example/products/casserole',
    priceIsk: 1_299_000,
    isPriceEstimated: true,
    quantity: 99,
    favourite: true,
  });
  await owner.createItem(list.id, { name: 'Sokkar' });
  return owner.getList(list.id);
}

interface PendingInvite {
  path: string;
  appLink: string;
}

/** `invitee` must have no other pending invite. */
export async function createInvite(
  inviter: MemberClient,
  listId: string,
  invitee: MemberClient,
): Promise<PendingInvite> {
  await inviter.http.post(`/lists/${listId}/invites`, {
    email: invitee.email,
  });
  const { data } = await invitee.http.get('/me/invites');
  const [{ token }] = data.invites;
  return {
    path: `/invites/${token}`,
    appLink: `oskastund://invites/${token}`,
  };
}

export async function addCoManager(
  owner: MemberClient,
  listId: string,
  member: MemberClient,
): Promise<void> {
  const invite = await createInvite(owner, listId, member);
  await member.http.post(`${invite.path}/accept`);
}
