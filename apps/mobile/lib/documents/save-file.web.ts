export function saveFile(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return Promise.resolve();
}
