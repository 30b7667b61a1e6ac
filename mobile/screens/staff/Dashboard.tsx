import {
  routes,
  type Dashboard as Figures,
  type School,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BalanceCard, Card, SectionCard } from '../../components/Card';
import { FigureCards } from '../../components/FigureCards';
import { DetailRow, ListRow } from '../../components/ListRow';
import { OfficeCard } from '../../components/office/OfficeCard';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { both, useSchool } from '../../context/schoolQueries';
import { useQuery } from '../../context/useQuery';
import { useUser } from '../../context/useUser';
import type { ScreenProps } from '../../models/navigation';
import { layout } from '../../styles/layout';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';

const styles = StyleSheet.create({
  buttons: { gap: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});

function Today({ day, school }: { day: Figures; school: School }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const money = (amount: number): string =>
    format.money(amount, school.currency);
  const { method } = format.labels;
  return (
    <>
      <BalanceCard
        label={t('staff.dashboard.revenue')}
        amount={money(day.revenue)}
        caption={`${school.name} · ${format.date(day.localDate, 'EEEE d MMMM')}`}
      />
      <View style={[layout.wrap, styles.buttons]}>
        <Button
          icon="maximize"
          label={t('staff.tabs.scan')}
          style={styles.button}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          variant="secondary"
          icon="list"
          label={t('staff.tabs.history')}
          style={styles.button}
          onPress={() => navigation.navigate('StaffHistory')}
        />
      </View>
      <FigureCards
        figures={[
          { label: t('staff.dashboard.checkIns'), value: `${day.checkIns}` },
          {
            label: t('staff.dashboard.mealsServed'),
            value: `${day.mealsServed}`,
          },
        ]}
      />
      <Card>
        <Text variant="heading" level={2}>
          {t('staff.dashboard.topups')}
        </Text>
        <View>
          <DetailRow label={method.cash} value={money(day.topups.cash)} />
          <DetailRow
            label={method.card_terminal}
            value={money(day.topups.cardTerminal)}
          />
          <DetailRow
            label={method.card_online}
            value={money(day.topups.online)}
          />
          {day.paidOut !== 0 && (
            <DetailRow
              label={t('staff.dashboard.paidOut')}
              value={money(-day.paidOut)}
            />
          )}
        </View>
      </Card>
    </>
  );
}

export function Dashboard({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useUser();
  const figures = useQuery(routes.getDashboard);
  const school = useSchool();
  return (
    <Screen title={t('staff.tabs.dashboard')} queries={[figures]}>
      <Loaded query={both(figures, school)}>
        {([day, details]) => <Today day={day} school={details} />}
      </Loaded>
      <SectionCard title={t('staff.dashboard.counter')}>
        <ListRow
          icon="plus"
          tone="green"
          title={t('staff.topup.title')}
          onPress={() => navigation.navigate('RecordTopup')}
        />
        <ListRow
          icon="clock"
          tone="orange"
          title={t('staff.earlier.title')}
          onPress={() => navigation.navigate('EarlierMeal')}
        />
      </SectionCard>
      {isAdmin && school.data && <OfficeCard school={school.data} />}
    </Screen>
  );
}
