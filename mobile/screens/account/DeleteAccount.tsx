import { fullName, routes, type Child } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { PasswordField } from '../../components/forms/TextField';
import { DetailRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { askToConfirm } from '../../context/confirmation';
import { forgetSession } from '../../context/session';
import { useQuery } from '../../context/useQuery';
import { useSave } from '../../context/useSave';
import { useUser } from '../../context/useUser';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';

function RemainingBalances({ students }: { students: Child[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const funded = students.filter(student => student.balance > 0);
  if (funded.length === 0) return null;
  const askRefund = (): void =>
    navigation.navigate('Support', {
      subject: t('account.deletion.refundSubject'),
      studentId: funded[0]?.id,
    });
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('account.deletion.balances')}
      </Text>
      {funded.map(student => (
        <DetailRow
          key={student.id}
          label={fullName(student)}
          value={format.money(student.balance, student.currency)}
        />
      ))}
      <Banner kind="warning" message={t('account.deletion.balancesNote')} />
      <Button
        variant="secondary"
        label={t('account.deletion.askRefund')}
        onPress={askRefund}
      />
    </Card>
  );
}

export function DeleteAccount(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const children = useQuery(routes.listChildren, role === 'parent' ? {} : null);
  const self = useQuery(routes.getOwnStudent, role === 'student' ? {} : null);
  const form = useZodForm(routes.deleteAccount.body, { password: '' });
  const save = useSave(
    (body: { password: string }) => call(routes.deleteAccount, { body }),
    {
      form,
      fieldOf: { wrong_password: 'password' },
      invalidates: false,
      onSuccess: () => forgetSession('deleted'),
    },
  );
  const submit = form.handleSubmit(async body => {
    const confirmed = await askToConfirm({
      title: t('account.deletion.question'),
      message: t('account.deletion.warning'),
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (confirmed) await save.run(body);
  });

  return (
    <Screen title={t('account.deletion.title')} queries={[children, self]}>
      <Text color="secondary">{t('account.deletion.effect')}</Text>
      {role === 'parent' && (
        <Loaded query={children}>
          {({ items }) => <RemainingBalances students={items} />}
        </Loaded>
      )}
      {role === 'student' && (
        <Loaded query={self}>
          {student => <RemainingBalances students={[student]} />}
        </Loaded>
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.current')}
      />
      <SaveButton
        save={save}
        variant="danger"
        label={t('account.deletion.submit')}
        onPress={submit}
      />
    </Screen>
  );
}
