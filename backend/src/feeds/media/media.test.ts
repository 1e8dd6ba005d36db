import { expect, it } from 'vitest';
import { cdata, draftOf } from '../test/feeds';
import { PLAYER_SITES } from './chooseMedia';

const body = (html) =>
  `<description>Tekst.</description><content:encoded>${cdata(html)}</content:encoded>`;
const absolute = (path) => path && `https://portal.example/${path}`;

it.each([
  ['<media:content url="/slika"/>', 'slika', null],
  ['<enclosure url="a b.jpg" type="audio/mpeg"/>', 'a%20b.jpg', null],
  ['<image><url>a.jpg</url></image>', 'a.jpg', null],
  ...PLAYER_SITES.map((site) => [
    `<media:content url="//www.${site}/v/x" type="video/mp4"/>`,
    null,
    null,
  ]),
  ['<thumbnail>a.jpg</thumbnail>', 'a.jpg', null],
  ...[
    'null',
    '/',
    '/slike/',
    '/embed/7',
    '/pixel_1x1.png',
    '/matomo.php?a=1',
    '/t.gif?w=1&amp;h=1',
  ].map((url) => [
    `<enclosure url="${url}" type="image/jpeg"/>${body('<img src="a.jpg">')}`,
    'a.jpg',
    null,
  ]),
  ['<link rel="enclosure" type="image/png" href="a"/>', 'a', null],
  [
    `<media:thumbnail url="t.jpg"/><enclosure url="a.jpg"/>${body('<img src="b.jpg">')}`,
    'a.jpg',
    null,
  ],
  [
    '<media:group><media:content url="s.jpg" width="140"/><media:content url="l.jpg" width="460"/></media:group>',
    'l.jpg',
    null,
  ],
  ['<media:content url="v.mp4"><media:thumbnail url="t.jpg"/></media:content>', 't.jpg', 'v.mp4'],
  ['<enclosure url="v.mp4?k=1" type="image/jpeg"/>', null, 'v.mp4?k=1'],
  ['<enclosure url="uzivo" type="application/x-mpegURL"/>', null, 'uzivo'],
  [
    '<enclosure url="e.mp3"/><enclosure url="e.mp4" type="audio/mp4"/><enclosure url="v.flv" type="video/x-flv"/>',
    null,
    null,
  ],
  ['<media:content url="https://video.example/embed/x" type="video/mp4"/>', null, null],
  [
    body('<video poster="p.jpg"><source src="v.ogv"><source src="v.mp4"></video>'),
    'p.jpg',
    'v.mp4',
  ],
  [body('<video src="/snimak/7"></video>'), null, 'snimak/7'],
  [
    body('<img src="b.gif" width="1" height="1"><img src="pixel.gif"><img src="a.jpg">'),
    'a.jpg',
    null,
  ],
  [body('<img src="b.gif" style="width:1px"><img class="wp-smiley" src="s.png">'), null, null],
  [
    body('<img src="data:image/gif;base64,R0" data-src="a.jpg?w=1&amp;h=2">'),
    'a.jpg?w=1&h=2',
    null,
  ],
  [body('<img alt=""Most" je otvoren" src="a.jpg">'), 'a.jpg', null],
  [body('<img src="javascript:x()"><video src="ftp://portal.example/v.mp4"></video>'), null, null],
])('finds in %s the image %s and the video %s', (rest, image, video) => {
  expect(draftOf({ rest })).toMatchObject({ imageUrl: absolute(image), videoUrl: absolute(video) });
});
