/** In a browser, sharing a file is downloading it. */

let lastUrl;

export const eraseSharedFiles = () => URL.revokeObjectURL(lastUrl);

export async function shareCsv(name, bytes) {
  eraseSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
