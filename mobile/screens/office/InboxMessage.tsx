import { routes, type SupportMessage } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { call } from '../../clients/api';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { usePagedQuery } from '../../context/usePagedQuery';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useZodForm } from '../../utils/useZodForm';

function ReplyForm({ message }: { message: SupportMessage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useZodForm(routes.answerSupportMessage.body, { reply: '' });
  const save = useSave(
    (body: { reply: string }) =>
      call(routes.answerSupportMessage, { params: { id: message.id }, body }),
    {
      form,
      onSuccess: () => toast(t('office.inbox.sent')),
      leave: () => navigation.goBack(),
    },
  );
  useDiscardGuard(form.formState.isDirty && !save.busy);
  return (
    <>
      <TextField
        multiline
        control={form.control}
        name="reply"
        label={t('office.inbox.reply')}
        hint={t('office.inbox.replyHint', { email: message.senderEmail })}
      />
      <SaveButton
        icon="send"
        save={save}
        label={t('office.inbox.send')}
        onPress={form.handleSubmit(save.run)}
      />
    </>
  );
}

function Thread({ message }: { message: SupportMessage }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View>
          <Text variant="heading" level={2}>
            {message.subject}
          </Text>
          <Text selectable variant="small" color="muted">
            {[message.senderName, message.senderEmail]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <Text selectable>{message.body}</Text>
      </Card>
      {message.status === 'open' ? (
        <ReplyForm message={message} />
      ) : (
        <Card>
          <Text variant="heading" level={2}>
            {t('office.inbox.reply')}
          </Text>
          <Text selectable>{message.reply}</Text>
        </Card>
      )}
    </>
  );
}

export function InboxMessage({
  route,
}: ScreenProps<'InboxMessage'>): ReactNode {
  const { messageId, status } = route.params;
  const { t } = useTranslation();
  const messages = usePagedQuery(
    routes.listSupportMessages,
    { query: { status } },
    { pollMs: false },
  );
  // Once found it is kept, so that a colleague's answer does not wipe a draft.
  const [message, setMessage] = useState<SupportMessage>();
  const found = messages.items.find(({ id }) => id === messageId);
  if (found && !message) setMessage(found);

  return (
    <Screen title={t('office.inbox.message')} queries={[messages]}>
      {message ? (
        <Thread message={message} />
      ) : (
        <Loaded query={messages}>
          {() => (
            <EmptyState
              title={t('office.inbox.gone')}
              message={t('office.inbox.goneHelp')}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
