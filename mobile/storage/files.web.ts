import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, ReceivedFile } from '../models/file';

const downloads = new Set<string>();

export async function shareFile({
  name,
  mediaType,
  bytes,
}: ReceivedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = name;
  link.click();
  downloads.add(link.href);
}

export function deleteSavedFiles(): void {
  downloads.forEach(url => URL.revokeObjectURL(url));
  downloads.clear();
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, bytes: await file.arrayBuffer() } : null;
}
