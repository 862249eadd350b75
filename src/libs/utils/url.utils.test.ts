/* eslint-disable no-script-url */
import fc from 'fast-check';
import { extractUrl, getHostname, isSameLink, normalizeUrl } from './url.utils';

const URL = 'https://shop.example/p/1';

test.each([
  ['www.shop.example/p/1', 'https://www.shop.example/p/1'],
  [' Https://Shop.Example/P/1?A=b#c\n', 'https://shop.example/P/1?A=b#c'],
  ['http://127.0.0.1:8090/p', 'http://127.0.0.1:8090/p'],
  ['búð.example/vörur', 'https://búð.example/vörur'],
])('normalizes %j', (text, expectedUrl) => {
  expect(normalizeUrl(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'javascript://shop.example/%0aalert(1)',
  'data:text/html,a.b',
  'ftp://shop.example',
  'https://user@shop.example',
  'anna@shop.example',
  'https://',
  'https://shop',
  'not a url',
  '12.990',
])('rejects %j', text => {
  expect(normalizeUrl(text)).toBeNull();
});

test.each([
  [`Sjáðu þetta ${URL}.`, URL],
  [`Teapot\n${URL}\nhttps://apps.example/shop`, URL],
  [`(see ${URL})!`, URL],
  [`„${URL}“`, URL],
  [`Link:${URL}, thanks`, URL],
  [`${URL}_(blue).`, `${URL}_(blue)`],
  ['Look at www.shop.example/p/1?', 'https://www.shop.example/p/1'],
  ['shop.example/p/1', URL],
  ['Milk, eggs.', null],
  ['...', null],
])('extracts from %j', (text, expectedUrl) => {
  expect(extractUrl(text)).toBe(expectedUrl);
});

test.each([
  ['http://www.shop.example/p/1/', URL, true],
  [`${URL}?utm_source=x&fbclid=y#reviews`, URL, true],
  [`${URL}?b=2&a=1`, `${URL}?a=1&b=2`, true],
  [`${URL}?variant=2`, `${URL}?variant=3`, false],
  ['https://shop.example/#/p/1', 'https://shop.example/#/p/2', false],
  [`${URL}0`, URL, false],
])('isSameLink(%j, %j) is %j', (first, second, expectedResult) => {
  expect(isSameLink(first, second)).toBe(expectedResult);
});

test('getHostname drops www. and the port', () => {
  expect(getHostname('https://www.shop.example:8443/p')).toBe('shop.example');
});

test('normalizing leaves any web URL unchanged', () => {
  const urls = fc.webUrl({ withQueryParameters: true, withFragments: true });
  fc.assert(
    fc.property(urls, url => {
      expect(normalizeUrl(url)).toBe(url);
    }),
    { seed: 1 },
  );
});

test('extracts null or a normalized http(s) URL from any text', () => {
  const unit = fc.constantFrom(
    ...['https://', 'javascript:', 'www.', 'a.is', ...' ./()?#:@é'],
  );
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const url = extractUrl(text) ?? URL;
      expect(url).toMatch(/^https?:\/\/\S+$/);
      expect(normalizeUrl(url)).toBe(url);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
