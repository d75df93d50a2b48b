/**
 * Photos that wait in the outbox. They are kept out of the cache, which the system may empty, and are
 * known by name, since iOS moves an app's folders when it is updated.
 */
import { File, Paths } from 'expo-file-system';
import { discardFile, fileForm } from './localFiles';

const fileNamed = (name) => new File(Paths.document, `receipt-${name}.jpg`);

export const keep = (name, uri) => new File(uri).copy(fileNamed(name), { overwrite: true });

export const getUri = async (name) => fileNamed(name).uri;

/** The form that uploads a photo, or null if the photo is gone. */
export async function formOf(name) {
  const { exists, uri } = fileNamed(name);
  return exists ? fileForm('image', uri, 'image/jpeg') : null;
}

export const remove = async (name) => discardFile(fileNamed(name).uri);
