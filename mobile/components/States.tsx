import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ApiError } from '../models/ApiError';
import type { Query } from '../models/query';
import { colors, type Tone } from '../styles/colors';
import { GUTTER, layout } from '../styles/layout';
import { Button } from './Button';
import type { IconName } from './icons/Icon';
import { RoundIcon } from './icons/RoundIcon';
import { Text } from './Text';

const styles = StyleSheet.create({
  state: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 28 },
  action: { minWidth: 140, marginTop: 8 },
});

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.centered, styles.state]}>
      <ActivityIndicator
        size="large"
        color={colors.blue}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

interface EmptyProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({
  icon = 'inbox',
  tone = 'blue',
  title,
  message,
  action,
}: EmptyProps): ReactNode {
  return (
    <View style={[layout.centered, styles.state]}>
      <RoundIcon name={icon} tone={tone} size={56} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

function ErrorState({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert">
      {error.code === 'not_found' ? (
        <EmptyState
          icon="search"
          tone="grey"
          title={t('common.notFound')}
          message={t('common.notFoundHint')}
        />
      ) : (
        <EmptyState
          icon={error.unanswered ? 'wifi-off' : 'alert-circle'}
          tone="grey"
          title={t('common.loadFailed')}
          message={error.text}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, and until there is some, its loading or error state. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
