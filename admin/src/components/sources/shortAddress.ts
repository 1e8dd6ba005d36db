/** As a browser's address bar shows it. */
export const shortAddress = (url: string) => url.replace(/^https?:\/\/(?:www\.)?|\/$/g, '');
