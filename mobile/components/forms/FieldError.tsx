import { errorText, isErrorCode } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useFormat } from '../../utils/useFormat';
import { Text } from '../Text';

/** `error` is a code from one of the contract's rules, or text that is already worded. */
export function FieldError({
  error,
  id,
}: {
  error: string | undefined;
  id?: string;
}): ReactNode {
  const { language } = useFormat();
  const text = isErrorCode(error) ? errorText(error, language) : error;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text id={id} role="alert" aria-live="polite" variant="small" color="red">
      {text}
    </Text>
  );
}
