import type { Child } from '@cafeteria/contract';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rememberedPayment } from '../../../clients/payments';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chips';
import { Fact } from '../../../components/Fact';
import type { ChildInFamily } from '../../../components/family/WithChild';
import { SaveButton } from '../../../components/forms/SaveButton';
import { PaymentSteps } from '../../../components/payments/PaymentSteps';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../context/connection';
import { useDiscardGuard } from '../../../context/useDiscardGuard';
import { schoolmatesOf, shortName, takesTopups } from '../../../data/family';
import { sameRequest, totalOf } from '../../../data/payments';
import { amountsIn, fieldsOf, topupForm } from '../../../data/topupForm';
import type { TopupRequest } from '../../../models/payment';
import { layout } from '../../../styles/layout';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';
import { useZodForm } from '../../../utils/useZodForm';
import { ShareCard } from './ShareCard';
import { usePay } from './usePay';

type ShareProps = ComponentProps<typeof ShareCard>;

interface Props extends ChildInFamily {
  /** An earlier request that got no answer, to start from. */
  resumed: TopupRequest | undefined;
}

export function TopUpForm({
  child,
  family,
  familyQuery,
  resumed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const pay = usePay();
  const form = useZodForm(
    topupForm,
    resumed
      ? fieldsOf(resumed, format.language)
      : { studentId: child.id, amount: '', siblings: [] },
  );
  const { control, formState, trigger } = form;
  const siblings = useFieldArray({ control, name: 'siblings' });
  const typed = useWatch({ control });
  const request = topupForm.safeParse(typed).data;
  const schoolmates = schoolmatesOf(child, family).filter(takesTopups);
  const addable = schoolmates.filter(
    other => !siblings.fields.some(share => share.studentId === other.id),
  );

  // A sibling who was unlinked meanwhile has no card, and must leave the total too.
  const { remove } = siblings;
  const unlinkedAt = siblings.fields.findIndex(
    share => !family.some(other => other.id === share.studentId),
  );
  useEffect(() => {
    if (unlinkedAt >= 0) remove(unlinkedAt);
  }, [unlinkedAt, remove]);

  // Amounts that a chip or the resumed request filled in are not worth a question.
  const [offered, setOffered] = useState(() => ['', ...amountsIn(typed)]);
  useDiscardGuard(
    !pay.busy && amountsIn(typed).some(text => !offered.includes(text)),
  );

  // The total's error stands under the first amount, and any amount can put it right.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, typed]);

  // The form's own check is asynchronous, which would take the window out of the tap.
  const submit = (): void => {
    if (!request) void form.handleSubmit(() => {})();
    else if (online && !pay.busy) pay.start(request);
  };

  async function dropResumed(): Promise<void> {
    form.reset();
    await rememberedPayment.write(null);
    navigation.goBack();
  }

  const shareProps = (who: Child, name: ShareProps['name']): ShareProps => ({
    child: who,
    control,
    name,
    onChoose: text => {
      setOffered([...offered, text]);
      form.setValue(name, text);
    },
    onSubmit: submit,
  });

  // The button must not read Retry over an amount that has changed.
  const isRepeat = request && pay.sent && sameRequest(request, pay.sent);
  const footer = (
    <>
      {!online && <Fact icon="wifi-off" text={t('topup.needsConnection')} />}
      <SaveButton
        save={{ busy: pay.busy, error: isRepeat ? pay.error : null }}
        icon="lock"
        label={
          request
            ? t('topup.payAmount', {
                amount: format.money(totalOf(request), child.currency),
              })
            : t('topup.pay')
        }
        disabled={!online}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('topup.title')} queries={[familyQuery]} footer={footer}>
      <PaymentSteps at="amount" />
      {resumed && (
        <Banner
          kind="warning"
          title={t('topup.unfinished.unanswered')}
          message={t('topup.unfinished.unansweredHint')}
          action={{
            label: t('topup.unfinished.discard'),
            onPress: dropResumed,
          }}
        />
      )}
      <ShareCard {...shareProps(child, 'amount')} />
      {siblings.fields.map((share, index) => {
        const sibling = family.find(other => other.id === share.studentId);
        return (
          sibling && (
            <ShareCard
              key={share.id}
              {...shareProps(sibling, `siblings.${index}.amount`)}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      {addable.length > 0 && (
        <View style={layout.tightStack}>
          <Text variant="label" color="secondary">
            {t('topup.siblingsHint')}
          </Text>
          <View style={layout.wrap}>
            {addable.map(other => (
              <Chip
                key={other.id}
                icon="plus"
                label={t('topup.addSibling', {
                  name: shortName(other, family),
                })}
                onPress={() =>
                  siblings.append({ studentId: other.id, amount: '' })
                }
              />
            ))}
          </View>
        </View>
      )}
      <Fact icon="shield" color="muted" text={t('topup.secure')} />
    </Screen>
  );
}
