import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../utils/useAppNavigation';
import { askToConfirm } from './confirmation';

/** Asks before leaving a form. Pass false while saving, so that success can leave. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const discard = await askToConfirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
