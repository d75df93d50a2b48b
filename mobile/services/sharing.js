/** Hands a file to the phone's share sheet. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Not done straight after sharing: on Android the receiving app may still be reading the file. */
export function eraseSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareCsv(name, bytes) {
  eraseSharedFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
