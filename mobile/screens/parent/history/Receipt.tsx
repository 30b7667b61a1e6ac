import {
  routes,
  transactionTitle,
  type Transaction,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadAndShare } from '../../../clients/api';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EntryActions } from '../../../components/staff/EntryActions';
import { Loaded } from '../../../components/States';
import { ReceiptCard } from '../../../components/transactions/ReceiptCard';
import { useDownload } from '../../../context/useAction';
import { useQuery } from '../../../context/useQuery';
import { useUser } from '../../../context/useUser';
import type { ScreenProps } from '../../../models/navigation';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';

interface Props {
  entry: Transaction;
}

function Explanations({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { detail, shortfall, currency } = entry;
  return (
    <>
      {detail && entry.paidByMe && (
        <Banner
          kind={entry.status === 'failed' ? 'warning' : 'info'}
          title={t(`topup.states.${detail}.title`)}
          message={t(`topup.states.${detail}.message`)}
        />
      )}
      {detail && !entry.paidByMe && (
        <Banner message={t('entries.notCredited')} />
      )}
      {shortfall > 0 && (
        <Banner
          kind="warning"
          message={t('entries.receipt.shortfall', {
            amount: format.money(shortfall, currency),
          })}
        />
      )}
    </>
  );
}

function Related({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { originalId, reversedById, topupId } = entry;
  const toEntry = (transactionId: string) => () =>
    navigation.push('Receipt', { transactionId });
  const links = [
    originalId && {
      icon: 'corner-up-left' as const,
      title: t('entries.receipt.original'),
      onPress: toEntry(originalId),
    },
    reversedById && {
      icon: 'rotate-ccw' as const,
      title: t('entries.receipt.correction'),
      onPress: toEntry(reversedById),
    },
    entry.paidByMe &&
      entry.seq === null &&
      topupId && {
        icon: 'credit-card' as const,
        title: t('entries.receipt.viewPayment'),
        onPress: () => navigation.navigate('Payment', { topupId }),
      },
  ].flatMap(link => (link ? [link] : []));
  if (links.length === 0) return null;
  return (
    <Card flush>
      {links.map((link, index) => (
        <ListRow key={link.icon} {...link} tone="purple" first={index === 0} />
      ))}
    </Card>
  );
}

function AskButton({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const subject = t('entries.receipt.subject', {
    title: transactionTitle(entry, format.language),
    amount: format.signedMoney(entry.amount, entry.currency),
    date: format.date(entry.listedOn),
    reference: entry.receiptNumber ?? entry.pspReference ?? entry.id,
  });
  return (
    <Button
      variant="link"
      icon="help-circle"
      label={t('entries.receipt.ask')}
      onPress={() =>
        navigation.navigate('Support', { subject, studentId: entry.studentId })
      }
    />
  );
}

function ShareButton({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const share = useDownload(() =>
    downloadAndShare(
      routes.getReceiptPdf,
      { params: { id: entry.id }, query: { language } },
      `${t('entries.receipt.fileName')}-${entry.receiptNumber}.pdf`,
    ),
  );
  return (
    <Button
      icon="share"
      label={t('entries.receipt.share')}
      busy={share.busy}
      onPress={share.start}
    />
  );
}

export function Receipt({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const isStaff = useUser().role === 'staff';
  const query = useQuery(routes.getTransaction, {
    params: { id: route.params.transactionId },
  });
  const loaded = query.data?.transaction;
  const hasNoReceipt = loaded?.receiptNumber === null;

  return (
    <Screen
      title={t(
        hasNoReceipt ? 'entries.receipt.detailsTitle' : 'entries.receipt.title',
      )}
      queries={[query]}
      footer={loaded && !hasNoReceipt && <ShareButton entry={loaded} />}
    >
      <Loaded query={query}>
        {detail => {
          const entry = detail.transaction;
          return (
            <>
              <Explanations entry={entry} />
              <ReceiptCard detail={detail} />
              {hasNoReceipt && entry.seq !== null && (
                <Fact icon="lock" text={t('entries.receipt.private')} />
              )}
              <Related entry={entry} />
              {isStaff ? (
                <EntryActions detail={detail} />
              ) : (
                <AskButton entry={entry} />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
