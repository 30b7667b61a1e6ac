import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../context/confirmation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion(state => state.question);
  if (!question) return null;
  const cancel = (): void => question.answer(false);
  return (
    <Dialog title={question.title} onClose={cancel}>
      {question.message ? (
        <Text color="secondary">{question.message}</Text>
      ) : null}
      <Button
        variant="secondary"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={cancel}
      />
      <Button
        variant={question.destructive ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={() => question.answer(true)}
      />
    </Dialog>
  );
}
