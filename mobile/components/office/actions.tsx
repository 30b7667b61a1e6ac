import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ViewStyle } from 'react-native';
import { useAction, type Action } from '../../context/useAction';
import { colors } from '../../styles/colors';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

/** Lines a link button up with the text above it in a row. */
export const rowAction: ViewStyle = {
  alignSelf: 'flex-start',
  marginLeft: -12,
  marginBottom: -8,
};

export function ActionRow({
  action,
  ...row
}: ComponentProps<typeof ListRow> & { action: Action }): ReactNode {
  const { t } = useTranslation();
  const { start, busy } = useAction(action);
  const spinner = (
    <ActivityIndicator color={colors.blue} aria-label={t('common.loading')} />
  );
  return <ListRow {...row} trailing={busy ? spinner : null} onPress={start} />;
}

export function ActionButton({
  action,
  ...button
}: Omit<ComponentProps<typeof Button>, 'onPress'> & {
  action: Action;
}): ReactNode {
  const { start, busy } = useAction(action);
  return <Button {...button} busy={busy} onPress={start} />;
}
