/* eslint-disable no-script-url */
import fc from 'fast-check';
import type { z } from 'zod';
import {
  emailFormSchema,
  itemFormSchema,
  linkFormSchema,
  listFormSchema,
  toItemFormInput,
  toListFormInput,
  type ItemFormInput,
  type ListFormInput,
} from './form.utils';
import { MAX_PRICE_ISK } from './price.utils';

const parseItem = (input: Partial<ItemFormInput>) =>
  itemFormSchema.safeParse({ ...toItemFormInput({ name: 'Vase' }), ...input });

const parseList = (input: Partial<ListFormInput>) =>
  listFormSchema.safeParse({ ...toListFormInput({ title: 'Jól' }), ...input });

/** The first message of each field, as the form shows them. */
function getMessages(result: z.ZodSafeParseResult<unknown>) {
  const issues = [...(result.error?.issues ?? [])].reverse();
  return Object.fromEntries(
    issues.map(issue => [issue.path[0], issue.message]),
  );
}

describe('item form', () => {
  test('turns typed input into API values', () => {
    const input = {
      name: ' Vase ',
      url: 'www.shop.example/p/1',
      priceIsk: '12.990,-',
      note: ' ',
    };
    expect(parseItem(input).data).toMatchObject({
      name: 'Vase',
      url: 'https://www.shop.example/p/1',
      priceIsk: 12990,
      shop: null,
      note: null,
    });
  });

  test.each(['a'.repeat(120), '🎁'.repeat(120), '<script>'])(
    'keeps the name %s whole',
    name => {
      expect(parseItem({ name }).data?.name).toBe(name);
    },
  );

  test.each([
    ['name', ' ', 'required'],
    ['name', 'a'.repeat(121), 'tooLong120'],
    ['note', 'a'.repeat(301), 'tooLong300'],
    ['url', 'javascript:alert(1)', 'url'],
    ['url', `shop.example/${'a'.repeat(2048)}`, 'urlTooLong'],
    ['priceIsk', 'cheap', 'price'],
    ['quantity', 0, 'quantity'],
    ['quantity', 100, 'quantity'],
  ])('rejects an invalid %s (case %#)', (field, value, expectedKey) => {
    expect(getMessages(parseItem({ [field]: value }))).toEqual({
      [field]: `validation.${expectedKey}`,
    });
  });

  test('keeps any price when the item is reopened and saved', () => {
    fc.assert(
      fc.property(fc.option(fc.nat(MAX_PRICE_ISK)), priceIsk => {
        const input = toItemFormInput({ name: 'Vase', priceIsk });
        expect(parseItem(input).data?.priceIsk).toBe(priceIsk);
      }),
      { seed: 1 },
    );
  });
});

describe('list form', () => {
  test('normalizes the bank details', () => {
    const input = { bankAccount: '536-26-6634', bankKennitala: '010190-1239' };
    expect(parseList(input).data).toMatchObject({
      bankAccount: '0536-26-006634',
      bankKennitala: '0101901239',
    });
  });

  test.each([
    [{ bankAccount: '536-26-6634' }, 'bankKennitala', 'kennitalaRequired'],
    [{ bankKennitala: '0101901239' }, 'bankAccount', 'bankAccountRequired'],
    [
      { bankAccount: '5', bankKennitala: '0101901239' },
      'bankAccount',
      'bankAccount',
    ],
    [{ isPasswordEnabled: true }, 'password', 'passwordLength'],
    [
      { isPasswordEnabled: true, password: 'abc' },
      'password',
      'passwordLength',
    ],
    [
      { isPasswordEnabled: true, password: 'abc ' },
      'password',
      'passwordLength',
    ],
    [{ eventDate: '2027-02-30' }, 'eventDate', 'date'],
  ])('rejects %j', (input, field, expectedKey) => {
    expect(getMessages(parseList(input))).toEqual({
      [field]: `validation.${expectedKey}`,
    });
  });

  test('reports every invalid field at once', () => {
    const input = {
      title: '',
      bankAccount: '5',
      isPasswordEnabled: true,
      password: 'a',
    };
    expect(Object.keys(getMessages(parseList(input)))).toEqual(
      expect.arrayContaining(['title', 'bankAccount', 'password']),
    );
  });

  test.each([
    [{ isPasswordEnabled: true, password: 'þ'.repeat(64) }, 'þ'.repeat(64)],
    [{ hasPassword: true, isPasswordEnabled: true }, undefined],
    [{ hasPassword: true, isPasswordEnabled: false, password: 'abcd' }, null],
    [{}, undefined],
  ])('maps %j to the password %j', (input, expectedPassword) => {
    const { data, success } = parseList(input);
    expect(success).toBe(true);
    expect(data?.password).toBe(expectedPassword);
  });
});

test.each([
  ['', 'validation.required'],
  ['anna', 'validation.email'],
])('the email form rejects %j with %s', (email, expectedMessage) => {
  expect(getMessages(emailFormSchema.safeParse({ email }))).toEqual({
    email: expectedMessage,
  });
});

test('the link form accepts text around a link', () => {
  expect(linkFormSchema.parse({ url: 'See https://shop.example/p.' })).toEqual({
    url: 'https://shop.example/p',
  });
});

test('the link form rejects text without a link', () => {
  expect(getMessages(linkFormSchema.safeParse({ url: 'a teapot' }))).toEqual({
    url: 'validation.url',
  });
});
