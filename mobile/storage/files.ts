import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, ReceivedFile } from '../models/file';

// iOS names a file's type in its own way.
const UNIFORM_TYPES: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

const savedFiles = (): Directory => new Directory(Paths.cache, 'saved');

/** Shares from the app's own storage, which needs no permission. */
export async function shareFile({
  name,
  mediaType,
  bytes,
}: ReceivedFile): Promise<void> {
  const folder = savedFiles();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: mediaType,
    UTI: UNIFORM_TYPES[mediaType],
    dialogTitle: name,
  });
}

export function deleteSavedFiles(): void {
  const folder = savedFiles();
  if (folder.exists) folder.delete();
}

/** Null if the user cancels. Any type is offered: phones disagree on CSV's. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  try {
    return { name: picked.name, bytes: await copy.arrayBuffer() };
  } finally {
    copy.delete();
  }
}
