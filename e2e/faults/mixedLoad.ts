import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { reserveAsGuest } from '../../dev/guestClient';
import type { MemberClient } from '../../dev/memberClient';
import type { GiftListDetail } from '../../src/types/generated';

const GUESTS_PER_SERVER = 4;
const MAX_REQUESTS_PER_CLIENT = 2_000;
const REQUEST_INTERVAL_MS = 20;
/** Guests compete for the newest items, so the last unit is always contested. */
const CONTESTED_ITEM_COUNT = 3;

/** Members add items and lower quantities while guests reserve, on every server at once. */
export class MixedLoad {
  readonly acknowledgedItemIds: string[] = [];
  readonly acknowledgedReservationIds: string[] = [];
  failureCount = 0;

  private readonly owner: MemberClient;
  private readonly list: GiftListDetail;
  private readonly clients: Promise<void>[];
  private isRunning = true;

  constructor(owner: MemberClient, list: GiftListDetail, serverUrls: string[]) {
    this.owner = owner;
    this.list = list;
    this.clients = serverUrls.flatMap(serverUrl => [
      this.repeatRequest(
        () => this.addItem(serverUrl),
        REQUEST_INTERVAL_MS * 5,
      ),
      this.repeatRequest(
        index => this.lowerQuantity(serverUrl, index),
        REQUEST_INTERVAL_MS * 10,
      ),
      ...Array.from({ length: GUESTS_PER_SERVER }, () =>
        this.repeatRequest(
          index => this.reserveItem(serverUrl, index),
          REQUEST_INTERVAL_MS,
        ),
      ),
    ]);
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    await Promise.all(this.clients);
  }

  private async repeatRequest(
    sendRequest: (index: number) => Promise<number>,
    intervalMs: number,
  ): Promise<void> {
    for (
      let index = 0;
      this.isRunning && index < MAX_REQUESTS_PER_CLIENT;
      index++
    ) {
      const hasFailed = await sendRequest(index).then(
        status => status >= 500,
        () => true,
      );
      this.failureCount += Number(hasFailed);
      await sleep(intervalMs);
    }
  }

  private getContestedItemId(index: number): string {
    return (
      this.acknowledgedItemIds.at(-1 - (index % CONTESTED_ITEM_COUNT)) ??
      randomUUID()
    );
  }

  private async sendMemberRequest(
    method: string,
    url: string,
    data: object,
  ): Promise<number> {
    return (
      await this.owner.http.request({ method, url, data, validateStatus: null })
    ).status;
  }

  private async addItem(serverUrl: string): Promise<number> {
    const item = {
      id: randomUUID(),
      name: 'Plate',
      quantity: 3,
      source: 'manual',
    };
    const status = await this.sendMemberRequest(
      'POST',
      `${serverUrl}/lists/${this.list.id}/items`,
      item,
    );
    if (status === 201) {
      this.acknowledgedItemIds.push(item.id);
    }
    return status;
  }

  private lowerQuantity(serverUrl: string, index: number): Promise<number> {
    const url = `${serverUrl}/lists/${this.list.id}/items/${this.getContestedItemId(index)}`;
    return this.sendMemberRequest('PATCH', url, { quantity: 1 });
  }

  private async reserveItem(serverUrl: string, index: number): Promise<number> {
    const reservationId = randomUUID();
    const response = await reserveAsGuest(`${serverUrl}/l/${this.list.slug}`, {
      itemId: this.getContestedItemId(index),
      reservationId,
    });
    await response.arrayBuffer();
    if (response.status === 303) {
      this.acknowledgedReservationIds.push(reservationId);
    }
    return response.status;
  }
}
