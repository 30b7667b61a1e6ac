import { useSave, type Save } from '../../../context/useSave';
import { toast } from '../../../utils/toast';

export function useDownload(download: () => Promise<void>): Save<void> {
  return useSave(download, {
    invalidates: false,
    onError: error => toast(error.text, { kind: 'error' }),
  });
}
