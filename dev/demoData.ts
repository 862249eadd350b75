import type { GiftListDetail, NewGiftList } from '../src/types/generated';
import { reserveAsGuest } from './guestClient';
import type { MemberClient } from './memberClient';

export const DEMO_EMAIL = 'demo@oskastund.example';

const SHOP_HOSTS = {
  A4: 'a4.is',
  ELKO: 'elko.is',
  Epal: 'www.epal.is',
  Fjallakofinn: 'fjallakofinn.is',
  Forlagið: 'www.forlagid.is',
  Hagkaup: 'www.hagkaup.is',
  Hrím: 'hrim.is',
  Kokka: 'kokka.is',
  Kúnígúnd: 'kunigund.is',
  'Líf og list': 'www.lifoglist.is',
  Meba: 'meba.is',
  Spilavinir: 'spilavinir.is',
  Útilíf: 'utilif.is',
};

interface DemoItem {
  name: string;
  shop: keyof typeof SHOP_HOSTS;
  priceIsk: number;
  illustration: string;
  quantity?: number;
  favourite?: boolean;
  note?: string;
  reservedUnits?: number;
}

interface DemoList extends NewGiftList {
  /** `MM-DD`; the list gets the next such date. */
  eventDay: string;
  items: DemoItem[];
}

// prettier-ignore
const DEMO_LISTS: DemoList[] = [
  {
    title: 'Anna & Jón', occasion: 'wedding', theme: 'elegant', guestLocale: 'en', eventDay: '07-17',
    greeting: 'Having you with us is the best gift. If you would like to bring something too, here are a few things for our home.',
    bankAccount: '0000-26-000000', bankKennitala: '0000000000', bankNote: 'For the honeymoon',
    items: [
      { name: 'Cast-iron teapot', shop: 'Kokka', priceIsk: 14900, illustration: 'teapot', favourite: true },
      { name: 'Red wine glass', shop: 'Líf og list', priceIsk: 3490, illustration: 'wine-glass', quantity: 6, favourite: true, reservedUnits: 2 },
      { name: 'Casserole, 28 cm', shop: 'Kúnígúnd', priceIsk: 49990, illustration: 'shallow-pan-of-food', reservedUnits: 1 },
      { name: 'Brass candlestick', shop: 'Epal', priceIsk: 8900, illustration: 'candle', quantity: 2, note: 'The tall one, please.' },
      { name: 'Two-person tent', shop: 'Fjallakofinn', priceIsk: 64995, illustration: 'tent', reservedUnits: 1 },
      { name: 'Ceramic planter', shop: 'Hrím', priceIsk: 6990, illustration: 'potted-plant', reservedUnits: 1 },
    ],
  },
  {
    title: 'Ferming Þórdísar', occasion: 'confirmation', theme: 'classic', guestLocale: 'is', eventDay: '03-21',
    items: [
      { name: 'Þráðlaus heyrnartól', shop: 'ELKO', priceIsk: 39995, illustration: 'headphone', favourite: true },
      { name: 'Ferðataska', shop: 'A4', priceIsk: 24990, illustration: 'luggage', reservedUnits: 1 },
      { name: 'Armbandsúr', shop: 'Meba', priceIsk: 29900, illustration: 'watch' },
      { name: 'Gönguskór', shop: 'Útilíf', priceIsk: 27990, illustration: 'hiking-boot', note: 'Stærð 38' },
    ],
  },
  {
    title: 'Jólin okkar', occasion: 'christmas', theme: 'festive', guestLocale: 'is', eventDay: '12-24',
    items: [
      { name: 'Jólabókin', shop: 'Forlagið', priceIsk: 7990, illustration: 'books', quantity: 2, favourite: true },
      { name: 'Ullartrefill', shop: 'Fjallakofinn', priceIsk: 12500, illustration: 'scarf' },
      { name: 'Taflsett', shop: 'Spilavinir', priceIsk: 9450, illustration: 'chess-pawn', reservedUnits: 1 },
      { name: 'Vettlingar', shop: 'Útilíf', priceIsk: 4990, illustration: 'gloves', quantity: 3 },
    ],
  },
  {
    title: 'Zosia ma 6 lat!', occasion: 'birthday', theme: 'playful', guestLocale: 'pl', eventDay: '02-02',
    items: [
      { name: 'Hulajnoga', shop: 'Útilíf', priceIsk: 14990, illustration: 'kick-scooter', favourite: true },
      { name: 'Pluszowy miś', shop: 'Hagkaup', priceIsk: 4990, illustration: 'teddy-bear', reservedUnits: 1 },
      { name: 'Farby', shop: 'A4', priceIsk: 4500, illustration: 'artist-palette', quantity: 2, reservedUnits: 1 },
      { name: 'Latawiec', shop: 'Hagkaup', priceIsk: 2990, illustration: 'kite' },
    ],
  },
];

function getNextDate(monthAndDay: string): string {
  const today = new Date().toISOString().slice(0, 10);
  const year = Number(today.slice(0, 4));
  return `${year}-${monthAndDay}` >= today
    ? `${year}-${monthAndDay}`
    : `${year + 1}-${monthAndDay}`;
}

async function seedDemoList(
  member: MemberClient,
  { eventDay, items, ...fields }: DemoList,
): Promise<GiftListDetail> {
  const list = await member.createList({
    ...fields,
    eventDate: getNextDate(eventDay),
  });
  for (const { illustration, reservedUnits, ...itemFields } of items) {
    const item = await member.createItem(list.id, {
      ...itemFields,
      url: `https://${SHOP_HOSTS[itemFields.shop]}/`,
      imageKey: `illustration-${illustration}`,
    });
    if (reservedUnits) {
      const { status } = await reserveAsGuest(list.shareUrl, {
        itemId: item.id,
        quantity: reservedUnits,
      });
      if (status !== 303) {
        throw new Error(
          `Reserving demo item "${item.name}" returned status ${status}, expected 303.`,
        );
      }
    }
  }
  return member.getList(list.id);
}

/** Creates one list per theme: elegant, classic, festive and playful, in that order. */
export function seedDemoLists(member: MemberClient): Promise<GiftListDetail[]> {
  return Promise.all(DEMO_LISTS.map(list => seedDemoList(member, list)));
}
