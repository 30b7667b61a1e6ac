import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/connection';
import type { SaveState } from '../../context/useSave';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { SaveButton } from '../forms/SaveButton';
import { Text } from '../Text';

export interface FormDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A short form over the screen. It stays open until its save has answered. */
export function FormDialog({
  title,
  message,
  submitLabel,
  save,
  onSubmit,
  onClose,
  children,
}: FormDialogProps & { save: SaveState; onSubmit: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const close = (): void => {
    if (!save.busy) onClose();
  };
  return (
    <Dialog title={title} onClose={close}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      {!online && !save.error && (
        <Banner kind="warning" message={t('common.failure.network')} />
      )}
      <SaveButton
        save={save}
        label={submitLabel}
        disabled={!online}
        onPress={onSubmit}
      />
      <Button variant="link" label={t('common.close')} onPress={close} />
    </Dialog>
  );
}
