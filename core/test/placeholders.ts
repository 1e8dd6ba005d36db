/** Each key, without its plural ending, with every placeholder that its text uses. */
export function placeholdersOf(strings, path = '') {
  return Object.entries(strings).flatMap(([key, text]) => {
    const name = `${path}/${key.replace(/_(one|few|other)$/, '')}`;
    if (typeof text !== 'string') return placeholdersOf(text, name);
    return [name, ...(text.match(/{{.+?}}/g) ?? []).map((placeholder) => name + placeholder)];
  });
}
