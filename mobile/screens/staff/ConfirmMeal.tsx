import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { FundsBanner } from '../../components/staff/FundsBanner';
import { MealSummary } from '../../components/staff/MealSummary';
import { Loaded } from '../../components/States';
import { useOnline } from '../../context/connection';
import { both, useSchool, useStudent } from '../../context/schoolQueries';
import { useTill } from '../../context/till';
import { useMealTicket } from '../../context/useMealTicket';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';

export function ConfirmMeal({
  route,
  navigation,
}: ScreenProps<'ConfirmMeal'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const record = both(useStudent(studentId), useSchool());
  const { scan, refusal, renew } = useMealTicket(studentId);
  const backToScan = (): void => navigation.popTo('Tabs', { screen: 'Scan' });

  const serve = useSave(
    (ticket: string, idempotencyKey) =>
      call(routes.checkIn, { body: { ticket }, idempotencyKey }),
    {
      onSuccess: ({ transaction }) => useTill.setState({ served: transaction }),
      leave: backToScan,
      onError: ({ code }) => {
        if (code === 'code_expired') renew();
        if (code === 'insufficient_funds') void record.refetch();
      },
    },
  );

  const [student, school] = record.data ?? [];
  const price = scan?.mealPrice ?? school?.mealPrice ?? 0;
  const retrying = serve.error?.retryable ?? false;
  // A debit whose reply was lost may itself have emptied the balance.
  const missing = student && !retrying ? price - student.balance : 0;
  const failure = refusal ?? serve.error;
  const refused =
    failure?.code === 'already_served' || failure?.code === 'student_archived';

  function notice(): ReactNode {
    if (!online) return <Banner kind="warning" message={t('staff.offline')} />;
    if (school && missing > 0 && !refused && !serve.busy)
      return (
        <FundsBanner
          studentId={studentId}
          missing={missing}
          currency={school.currency}
        />
      );
    // The balance on screen already tells of a lack of funds, or of its end.
    if (!failure || failure.code === 'insufficient_funds') return null;
    if (failure.code === 'code_expired')
      return <Banner message={t('staff.confirm.renewed')} />;
    return (
      <Banner
        kind="error"
        message={failure.text}
        action={
          refusal?.retryable
            ? { label: t('common.retry'), onPress: renew }
            : undefined
        }
      />
    );
  }

  return (
    <Screen
      title={t('staff.confirm.title')}
      queries={[record]}
      footer={
        <>
          <Button
            icon="check"
            label={t(retrying ? 'common.retry' : 'staff.confirm.action')}
            busy={serve.busy}
            disabled={!online || !scan || !student || missing > 0 || refused}
            onPress={() => scan && serve.run(scan.ticket)}
          />
          <Button
            variant="link"
            label={t('common.cancel')}
            disabled={serve.busy}
            onPress={backToScan}
          />
        </>
      }
    >
      {notice()}
      <Loaded query={record}>
        {([shown, { currency }]) => (
          <MealSummary student={shown} price={price} currency={currency} />
        )}
      </Loaded>
    </Screen>
  );
}
