/** Recordings and photos on this device, each known by its URI. */
import { File } from 'expo-file-system';

/** A form that uploads one file. Android refuses a part that has no `type`. */
export async function fileForm(field, uri, type) {
  const form = new FormData();
  form.append(field, { uri, name: field, type });
  return form;
}

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
