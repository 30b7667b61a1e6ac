import { routes, type Totals } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { downloadAndShare } from '../../clients/api';
import { useSave } from '../../context/useSave';
import type { StaffHistoryFilter } from '../../data/staffHistoryFilter';
import { useFormat } from '../../utils/useFormat';
import { Card } from '../Card';
import { SaveButton } from '../forms/SaveButton';
import { DetailRow } from '../ListRow';
import { Text } from '../Text';

const METHODS = ['cash', 'card_terminal', 'card_online', 'balance'] as const;

/** What the filter adds up to, and the same entries as a spreadsheet. */
export function MethodTotals({
  totals: { byMethod, currency },
  filter,
}: {
  totals: Totals;
  filter: StaffHistoryFilter;
}): ReactNode {
  const { t } = useTranslation();
  const { labels, language, signedMoney } = useFormat();
  const names = { ...labels.method, balance: t('staff.history.onBalance') };
  const nameParts = [t('staff.history.fileName'), filter.from, filter.to];
  const share = useSave(
    () =>
      downloadAndShare(
        routes.getSchoolCsv,
        { query: { ...filter, language } },
        `${[...new Set(nameParts)].filter(Boolean).join('_')}.csv`,
      ),
    { invalidates: false },
  );
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('staff.history.totals')}
      </Text>
      <View>
        {METHODS.map(method => (
          <DetailRow
            key={method}
            label={names[method]}
            value={signedMoney(byMethod[method], currency)}
          />
        ))}
      </View>
      <SaveButton
        compact
        variant="secondary"
        icon="share"
        save={share}
        label={t('staff.history.export')}
        onPress={share.run}
      />
    </Card>
  );
}
