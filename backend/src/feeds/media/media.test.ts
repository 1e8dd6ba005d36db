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

it.each([
  '<img src="s.jpg" width="150" srcset="s.jpg 150w, a.jpg 1200w, m.jpg 768w, xl.jpg 2560w">',
  '<img srcset="s.jpg 300w,a.jpg 640w">',
  '<img src="s.jpg" srcset="s.jpg, a.jpg 2x">',
  '<img src="data:,x" srcset="data:,x" data-lazy-srcset="w_300,h_200/s.jpg 300w, a.jpg 900w">',
  '<img src="s.jpg" width="300" data-large-file="a.jpg">',
  '<picture><source srcset="s.jpg 320w"><source srcset="a.jpg 960w"><img src="s.jpg"></picture>',
  '<img src="s-150x150.jpg"><img src="a.jpg" width="900">',
  '<img src="data:,x"><noscript><img src="a.jpg"></noscript>',
  '<img src="loading.gif" data-echo="a.jpg">',
  '<img src="s-150x84.jpg" data-orig-file="a.jpg">',
  '<a href="a.jpg"><img src="s-150x84.jpg"></a>',
  '<img src="thumbs/s.jpg"><img src="oglas-970x250.jpg"><img src="a.jpg">',
])('takes the best size in %s', (html) => {
  expect(draftOf({ rest: body(html) }).imageUrl).toBe(absolute('a.jpg'));
});

it.each([
  ['<media:thumbnail url="s.jpg" width="150"/>', '<img src="a.jpg" width="1200">', 'a.jpg'],
  ['<media:thumbnail url="s.jpg"/>', '<img src="a.jpg" width="1200">', 'a.jpg'],
  ['<enclosure url="a.jpg"/>', '<img src="dokument.jpg" width="1200">', 'a.jpg'],
  ['<enclosure url="s-150x150.jpg"/>', '<img src="a.jpg">', 'a.jpg'],
  ['<enclosure url="s.jpg?w=150"/>', '<img src="a.jpg">', 'a.jpg'],
  ['<enclosure url="s-150x150.jpg"/>', '<img src="a.jpg" width="100">', 's-150x150.jpg'],
  ['<enclosure url="640x360/m.jpg"/>', '<img src="oglas.jpg">', '640x360/m.jpg'],
  ['', '<img src="640x360/m.jpg" width="80" height="48">', '640x360/m.jpg'],
])('of the attachment %s and the content %s, takes %s', (attachment, html, image) => {
  expect(draftOf({ rest: attachment + body(html) }).imageUrl).toBe(absolute(image));
});

it.each([
  '<a href="https://mreza.example/sharer.php?u=a"><img src="f.jpg"></a>',
  '<a href="viber://forward?text=a"><span><img src="v.jpg" width="128"></span></a>',
  '<div class="td-post-sharing"><img src="f.jpg"></div>',
  '<img class="essb-share-image" src="f.jpg">',
  '<img src="/wp-content/plugins/dugmad/96x96/f.png">',
  '<img src="/img/facebook.png"><img src="/img/icon-twitter-32.png">',
  '<img src="/assets/v2/facebook.png"><img src="/img/podijeli-fb.png">',
  '<img src="f.jpg" width="48" height="48">',
  '<img src="2027/viber-icon.png"><img src="2027/f.png" alt="Podijeli na Facebooku">',
])('takes no share icon from %s', (html) => {
  expect(draftOf({ rest: body(html) }).imageUrl).toBeNull();
  const picture = 'uploads/2027/facebook.png';
  expect(draftOf({ rest: body(`${html}<img src="${picture}">`) }).imageUrl).toBe(absolute(picture));
});

it.each([
  [{ link: '/prilog.mp4' }, 'prilog.mp4'],
  [{ rest: '<video>/prilog.mp4</video>' }, 'prilog.mp4'],
  [{ rest: '<video src="/uzivo.m3u8"/>' }, 'uzivo.m3u8'],
  [{ rest: '<video><source src="/prilog" type="video/mp4"/></video>' }, 'prilog'],
  [{ rest: '<video><url>/prilog.webm</url></video>' }, 'prilog.webm'],
  [{ rest: body('<video><source data-src="/prilog.mp4"></video>') }, 'prilog.mp4'],
  [{ link: '/video/prilog', rest: '<video>/video/prilog</video><video>1</video>' }, null],
])('finds in the item %j the video %s', (fields, video) => {
  expect(draftOf(fields)).toMatchObject({ imageUrl: null, videoUrl: absolute(video) });
});
