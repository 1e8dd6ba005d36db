import fc from 'fast-check';
import { expect, it } from 'vitest';
import { siteOfSource } from '../test/feeds';
import { articleIdOf } from './articleId';
import { resolveWebUrl, storedLinkOf } from './webUrl';

const [klix, avaz, oslobodjenje, rtrs] = ['klix', 'avaz', 'oslobodjenje', 'rtrs'].map(siteOfSource);

const urlOf = (address) => resolveWebUrl(address, 'https://portal.example/');
const idOf = (address) => articleIdOf(urlOf(address));

it.each([
  ['/a/b', 'HTTP://WWW.Portal.example/a/b/#komentari'],
  ['/a/b', '//m.portal.example/amp/a/b'],
  ['/a/b', '/a//b/amp/?amp=1'],
  ['/a/b', '/a/b/AMP/?noamp=mobile'],
  ['/a/b', '/a/b.amp'],
  ['/a/b', 'portal.example/a/b'],
  ['/a/b', 'https://portal.example./a/b'],
  ['/a/b', 'https://portal.examplehttps://portal.example/a/b'],
  ['/a/b', '/a/b?gad_source=1&srsltid=x&igsh=x&mkt_tok=x&amp;amp;utm%5Fsource=x&at_medium=rss'],
  ['/čaj-a', '/%c4%8daj%2D%61'],
  ['/%E8aj', '/%e8aj'],
  ['/v?id=1&q=a+b', '/v?utm_source=rss&q=a%20b&fbclid=x&amp;id=1&ref=rss'],
  ['/vijesti/bih/stari-naslov/481516', '/vijesti/hronika/novi-naslov/481516'],
  ['/clanak/481516/stari-naslov', '/clanak/481516/novi_naslov.html'],
  ['/4815162/stari-naslov', '/4815162/novi-naslov'],
  ['/sport/stari-naslov-4815162', '/sport/novi-naslov-4815162'],
  [`//${klix}/vijesti/stari/270107001`, `//${klix}/biznis/novi/270107001`],
  [`//${avaz}/vijesti/bih/270107/stari`, `//${avaz}/vijesti/bih/270107/novi`],
  [`//${avaz}/vijesti/bih/1481516/stari`, `//sport.${avaz}/nogomet/1481516/novi`],
  [`//${oslobodjenje}/vijesti/stari-481516`, `//${oslobodjenje}/vijesti/novi-481516`],
  [`http://www.${rtrs}:443/vijest.php?id=7`, `https://lat.${rtrs}/vijest.php?id=7`],
])('%s is the same article as %s', (a, b) => expect(idOf(a)).toBe(idOf(b)));

it.each([
  ['/vijest.php?id=1', '/vijest.php?id=2'],
  ['/v?pk_id=1', '/v?pk_id=2'],
  ['/v?source=fena', '/v?source=srna'],
  ['/v?a=1%26b=2', '/v?a=1&b=2'],
  ['/vijesti/a/481516', '//drugi.example/vijesti/a/481516'],
  ['/2027/01/07/prvi', '/2027/01/07/drugi'],
  ...['20270107', '202701', '270107', '070127', '7012027', '20262027'].map((day) => [
    `/v/${day}/prvi`,
    `/v/${day}/drugi`,
  ]),
  ['/horoskop-20270107', '/prognoza-20270107'],
  ['/budzet-za-2027', '/praznici-u-2027'],
  ['/kazna-od-1500000', '/nagrada-od-1500000'],
  ['/nezaposlenih-312456', '/na-birou-ih-je-312456'],
  ['/12345-gledalaca', '/12345-potpisa'],
  ['/video/prvi/48151', '/vijesti/drugi/48151'],
  ['/v/48151/galerija/90210', '/v/48152/galerija/90210'],
  [`//${oslobodjenje}/v/kazna-250000`, `//${oslobodjenje}/v/nagrada-250000`],
])('%s is not %s', (a, b) => expect(idOf(a)).not.toBe(idOf(b)));

it('keeps the id that stored articles have', () => {
  expect(idOf('/vijesti/most')).toBe('e807edc3d12267682b90');
});

it.each([
  [
    'http://www.portal.example/amp/A/?q=a%20b&utm_medium=x&p#x',
    'http://www.portal.example/amp/A/?q=a%20b&p',
  ],
  ['http://portal.example:443/a?id=7', 'https://portal.example/a?id=7'],
  ['www.portal.example/novi most', 'https://www.portal.example/novi%20most'],
  ['https://ime:tajna@portal.example/a', 'https://portal.example/a'],
])('stores %s as %s', (written, stored) => expect(storedLinkOf(urlOf(written))).toBe(stored));

it('gives the stored link the id of the written one', () => {
  const urls = fc.webUrl({ withQueryParameters: true, withFragments: true }).filter(urlOf);
  fc.assert(fc.property(urls, (url) => idOf(storedLinkOf(urlOf(url))) === idOf(url)));
});
