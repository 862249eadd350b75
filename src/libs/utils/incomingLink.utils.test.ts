import fc from 'fast-check';
import { parseIncomingLink } from './incomingLink.utils';

const createShareLink = (text: string) =>
  `oskastund://share?text=${encodeURIComponent(text)}`;

test('finds the URL in shared text', () => {
  const text = 'Sjáðu þetta https://shop.example/p/1?a=1&b=2.';
  expect(parseIncomingLink(createShareLink(text))).toEqual({
    type: 'share',
    text,
    url: 'https://shop.example/p/1?a=1&b=2',
  });
});

test('keeps shared text that has a malformed escape', () => {
  expect(parseIncomingLink('oskastund://share?text=50%')).toMatchObject({
    text: '50%',
  });
});

test.each([
  'https://oskastund.example/invites/a-B_1',
  'https://oskastund.example/invites/a-B_1/?utm_source=mail',
  'oskastund-staging://invites/a-B_1',
])('reads the invite token of %s', url => {
  expect(parseIncomingLink(url)).toEqual({ type: 'invite', token: 'a-B_1' });
});

test.each(['oskastund://', 'https://oskastund.example/l/a1b2c3d4e5'])(
  'ignores %s',
  url => {
    expect(parseIncomingLink(url)).toBeNull();
  },
);

test('decodes any shared text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(parseIncomingLink(createShareLink(text))).toMatchObject({ text });
    }),
    { seed: 1 },
  );
});
