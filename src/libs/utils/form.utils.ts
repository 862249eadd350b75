import { z } from 'zod';
import type { GiftList } from '../../types/generated';
import { zLocale, zOccasion, zTheme } from '../../types/generated/zod.gen';
import type { ItemDraft } from '../../types/list';
import { normalizeEmail } from './account.utils';
import {
  formatKennitala,
  normalizeBankAccount,
  normalizeKennitala,
} from './bank.utils';
import { normalizeBarcode } from './barcode.utils';
import { parseDate } from './date.utils';
import {
  createOptionalText,
  createOptionalValue,
  createRequiredText,
  createRequiredValue,
} from './field.utils';
import { formatAmount, parsePrice } from './price.utils';
import { countCodePoints } from './text.utils';
import { extractUrl, normalizeUrl } from './url.utils';

/** The limits of server/openapi.yaml. Lengths count code points. */
export const LIMITS = {
  listTitle: 80,
  greeting: 500,
  bankNote: 300,
  itemName: 120,
  shop: 80,
  note: 300,
  url: 2048,
  displayName: 60,
  passwordMin: 4,
  passwordMax: 64,
  quantityMax: 99,
} as const;

function isUrlWithinLimit(url: string | null): boolean {
  return countCodePoints(url ?? '') <= LIMITS.url;
}

function isValidPassword(password: string): boolean {
  // The server ignores spaces around a password.
  const length = countCodePoints(password.trim());
  return length >= LIMITS.passwordMin && length <= LIMITS.passwordMax;
}

/** A stored URL may end in punctuation, so text is searched only when it is no URL as a whole. */
function parseUrlField(text: string): string | null {
  return normalizeUrl(text) ?? extractUrl(text);
}

export const emailFormSchema = z.object({
  email: createRequiredValue(normalizeEmail, 'validation.email'),
});

export const displayNameFormSchema = z.object({
  displayName: createRequiredText(LIMITS.displayName),
});

export const linkFormSchema = z.object({
  url: createRequiredValue(extractUrl, 'validation.url').refine(
    isUrlWithinLimit,
    'validation.urlTooLong',
  ),
});

export const barcodeFormSchema = z.object({
  barcode: createRequiredValue(normalizeBarcode, 'validation.barcode'),
});

export const itemFormSchema = z.object({
  name: createRequiredText(LIMITS.itemName),
  url: createOptionalValue(parseUrlField, 'validation.url').refine(
    isUrlWithinLimit,
    'validation.urlTooLong',
  ),
  shop: createOptionalText(LIMITS.shop),
  priceIsk: createOptionalValue(parsePrice, 'validation.price'),
  quantity: z
    .int('validation.quantity')
    .min(1, 'validation.quantity')
    .max(LIMITS.quantityMax, 'validation.quantity'),
  favourite: z.boolean(),
  note: createOptionalText(LIMITS.note),
  imageKey: z.string().nullable(),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function toItemFormInput(
  item: Partial<Omit<ItemDraft, 'name'>> & { name?: string | null } = {},
): ItemFormInput {
  const priceIsk = item.priceIsk ?? null;
  return {
    name: item.name ?? '',
    url: item.url ?? '',
    shop: item.shop ?? '',
    priceIsk: priceIsk === null ? '' : formatAmount(priceIsk),
    quantity: item.quantity ?? 1,
    favourite: item.favourite ?? false,
    note: item.note ?? '',
    imageKey: item.imageKey ?? null,
  };
}

export const bankFormSchema = z
  .object({
    bankAccount: createOptionalValue(
      normalizeBankAccount,
      'validation.bankAccount',
    ),
    bankKennitala: createOptionalValue(
      normalizeKennitala,
      'validation.kennitala',
    ),
    bankNote: createOptionalText(LIMITS.bankNote),
  })
  .refine(bank => bank.bankAccount !== null || bank.bankKennitala === null, {
    path: ['bankAccount'],
    error: 'validation.bankAccountRequired',
  })
  .refine(bank => bank.bankKennitala !== null || bank.bankAccount === null, {
    path: ['bankKennitala'],
    error: 'validation.kennitalaRequired',
  });

/** The output's `password` is a string to set it, null to clear it and undefined to keep it. */
export const listFormSchema = bankFormSchema
  .safeExtend({
    title: createRequiredText(LIMITS.listTitle),
    greeting: createOptionalText(LIMITS.greeting),
    occasion: zOccasion,
    eventDate: z
      .string()
      .refine(date => parseDate(date) !== null, 'validation.date')
      .nullable(),
    theme: zTheme,
    guestLocale: zLocale,
    hasPassword: z.boolean(),
    isPasswordEnabled: z.boolean(),
    password: z.string(),
  })
  .refine(
    ({ hasPassword, isPasswordEnabled, password }) =>
      !isPasswordEnabled ||
      (hasPassword && password === '') ||
      isValidPassword(password),
    { path: ['password'], error: 'validation.passwordLength' },
  )
  .transform(({ hasPassword, isPasswordEnabled, password, ...fields }) => {
    if (isPasswordEnabled) {
      return { ...fields, password: password || undefined };
    }
    return { ...fields, password: hasPassword ? null : undefined };
  });

export type ListFormInput = z.input<typeof listFormSchema>;
export type ListFormOutput = z.output<typeof listFormSchema>;

export function toListFormInput(list: Partial<GiftList> = {}): ListFormInput {
  return {
    title: list.title ?? '',
    greeting: list.greeting ?? '',
    occasion: list.occasion ?? 'birthday',
    eventDate: list.eventDate ?? null,
    theme: list.theme ?? 'playful',
    guestLocale: list.guestLocale ?? 'is',
    hasPassword: list.hasPassword ?? false,
    isPasswordEnabled: list.hasPassword ?? false,
    password: '',
    bankAccount: list.bankAccount ?? '',
    bankKennitala: list.bankKennitala
      ? formatKennitala(list.bankKennitala)
      : '',
    bankNote: list.bankNote ?? '',
  };
}
