import type { MediaFile } from './feedModel';
import { childNamed, childrenNamed, contentOf, type XmlElement } from './xmlTree';

/** An item's media tags and enclosures, thumbnails last. */
export function attachmentsOf(item: XmlElement): MediaFile[] {
  const holders = [item, ...childrenNamed(item, 'media:group')];
  const contents = holders.flatMap((holder) => childrenNamed(holder, 'media:content'));
  const enclosures = item.children.filter(
    ({ name, attributes }) =>
      name === 'enclosure' || (name === 'link' && attributes.rel === 'enclosure'),
  );
  const pictures = [...holders, ...contents].flatMap((holder) =>
    childrenNamed(holder, 'image', 'media:thumbnail', 'thumbnail', 'itunes:image'),
  );
  const videos = childrenNamed(item, 'video', 'videourl').flatMap((video) => [
    video,
    ...video.children,
  ]);
  return [
    ...[...contents, ...enclosures].map((element) => attachmentOf(element, '')),
    ...videos.map((element) => attachmentOf(element, 'video')),
    ...pictures.map((element) => attachmentOf(element, 'image')),
  ];
}

/** Where a media or image element keeps its address. */
export function addressOf(element: XmlElement): string {
  const { url, href, src, 'rdf:resource': resource } = element.attributes;
  if (element.children.length > 0) return url ?? contentOf(childNamed(element, 'url'));
  return url ?? href ?? src ?? resource ?? contentOf(element);
}

export function pixelsOf(size: string | undefined): number | null {
  return size !== undefined && /^\d+(?:px)?$/.test(size) ? parseInt(size) : null;
}

function attachmentOf(element: XmlElement, impliedType: string): MediaFile {
  const { type = '', medium = impliedType, width, height } = element.attributes;
  const size = (written: string | undefined) => (written === '0' ? null : pixelsOf(written));
  return {
    address: addressOf(element),
    type: type || medium,
    width: size(width),
    height: size(height),
    isThumbnail: element.name.endsWith('thumbnail'),
  };
}
