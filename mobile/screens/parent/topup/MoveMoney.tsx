import {
  anyAmount,
  formatDecimal,
  routes,
  typedAmount,
  type Child,
  type RouteInput,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { call } from '../../../clients/api';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Fact } from '../../../components/Fact';
import {
  WithChild,
  type ChildInFamily,
} from '../../../components/family/WithChild';
import { SaveButton } from '../../../components/forms/SaveButton';
import { Select } from '../../../components/forms/Select';
import { AmountField } from '../../../components/forms/TextField';
import { DetailRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useOnline } from '../../../context/connection';
import { useDiscardGuard } from '../../../context/useDiscardGuard';
import { useSave } from '../../../context/useSave';
import {
  shortName,
  transferPartnersOf,
  transferSides,
} from '../../../data/family';
import type { ScreenProps } from '../../../models/navigation';
import { layout } from '../../../styles/layout';
import { toast } from '../../../utils/toast';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';
import { useZodForm } from '../../../utils/useZodForm';

const schema = z.object({ amount: typedAmount(anyAmount) });

function MoveForm({ child, family, familyQuery }: ChildInFamily): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const [chosen, setChosen] = useState<{ fromId?: string; toId?: string }>({});
  const { from, to, givers, receivers } = transferSides(child, family, chosen);
  const form = useZodForm(schema, { amount: '' });
  const typed = useWatch({ control: form.control, name: 'amount' });
  const amount = schema.shape.amount.safeParse(typed).data;
  const [tapped, setTapped] = useState('');
  const money = (value: number): string => format.money(value, child.currency);
  const option = (each: Child): { value: string; label: string } => ({
    value: each.id,
    label: `${shortName(each, family)} · ${money(each.balance)}`,
  });

  const save = useSave(
    (body: RouteInput<typeof routes.transfer>['body'], idempotencyKey) =>
      call(routes.transfer, { body, idempotencyKey }),
    {
      form,
      fieldOf: { insufficient_funds: 'amount' },
      onSuccess(_, body) {
        toast(
          t('topup.move.done', {
            amount: money(body.amount),
            name: to.firstName,
          }),
        );
      },
      leave: () => navigation.goBack(),
    },
  );
  const submit = form.handleSubmit(fields =>
    save.run({ ...fields, fromStudentId: from.id, toStudentId: to.id }),
  );
  useDiscardGuard(typed !== '' && typed !== tapped && !save.busy);

  function chooseSides(sides: typeof chosen): void {
    setChosen(sides);
    save.reset();
  }

  function chooseWhole(): void {
    const text = formatDecimal(from.balance, format.language);
    setTapped(text);
    form.setValue('amount', text, { shouldValidate: true });
  }

  const footer = (
    <>
      {!online && (
        <Fact icon="wifi-off" text={t('topup.move.needsConnection')} />
      )}
      <SaveButton
        save={save}
        label={t('topup.move.submit')}
        disabled={!online}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      title={t('topup.move.title')}
      queries={[familyQuery]}
      footer={footer}
    >
      <Select
        label={t('topup.move.from')}
        options={givers.map(option)}
        value={from.id}
        onChange={fromId => chooseSides({ ...chosen, fromId })}
      />
      <Select
        label={t('topup.move.to')}
        options={receivers.map(option)}
        value={to.id}
        onChange={toId => chooseSides({ fromId: from.id, toId })}
      />
      <AmountField
        control={form.control}
        name="amount"
        currency={child.currency}
        label={t('topup.move.amount')}
      />
      {from.balance > 0 && (
        <View style={layout.wrap}>
          <Chip
            label={t('topup.move.whole', { amount: money(from.balance) })}
            selected={amount === from.balance}
            onPress={chooseWhole}
          />
        </View>
      )}
      {amount !== undefined && amount <= from.balance && (
        <Card>
          {[
            { who: from, change: -amount },
            { who: to, change: amount },
          ].map(({ who, change }) => (
            <DetailRow
              key={who.id}
              label={t('topup.move.balanceAfter', {
                name: shortName(who, family),
              })}
              value={money(who.balance + change)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}

export function MoveMoney({ route }: ScreenProps<'MoveMoney'>): ReactNode {
  const { t } = useTranslation();
  const title = t('topup.move.title');
  return (
    <WithChild studentId={route.params.studentId} title={title}>
      {found =>
        transferPartnersOf(found.child, found.family).length > 0 ? (
          <MoveForm {...found} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="repeat"
              tone="grey"
              title={t('topup.move.nobody')}
              message={t('topup.move.nobodyHint')}
            />
          </Screen>
        )
      }
    </WithChild>
  );
}
