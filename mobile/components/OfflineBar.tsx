import { formatDate } from '@cafeteria/contract';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../context/connection';
import { currentLanguage } from '../locales';
import type { Query } from '../models/query';
import { textColors } from '../styles/colors';
import { layout } from '../styles/layout';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Icon } from './icons/Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  bar: {
    marginBottom: 8,
    paddingVertical: 8,
    backgroundColor: textColors.secondary,
  },
});

/** On the device's own clock, since it was the device that last heard. */
function whenText(instant: number): string {
  const day = format(instant, 'yyyy-MM-dd');
  const time = format(instant, 'HH:mm');
  return day === format(Date.now(), 'yyyy-MM-dd')
    ? time
    : `${formatDate(day, currentLanguage(), 'd MMM')}, ${time}`;
}

export function OfflineBar({
  queries,
}: {
  queries: Query<unknown>[];
}): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const stale = queries.filter(
    query => query.error && query.data !== undefined,
  );
  const offline = !online || stale.some(query => query.error?.unanswered);
  const times = queries.flatMap(query => query.updatedAt ?? []);
  const shown = offline || stale.length > 0;
  const message =
    times.length === 0
      ? t('common.offline')
      : t(offline ? 'common.offlineSince' : 'common.staleSince', {
          when: whenText(Math.min(...times)),
        });
  useAnnouncement(shown ? message : undefined);

  if (!shown) return null;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <View style={[layout.column, layout.row]}>
        <Icon
          name={offline ? 'wifi-off' : 'alert-circle'}
          size={16}
          color="white"
        />
        <Text variant="small" color="white" style={layout.fill}>
          {message}
        </Text>
      </View>
    </View>
  );
}
