import { field, routes } from '@cafeteria/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/forms/SaveButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { startSession } from '../../context/session';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useZodForm } from '../../utils/useZodForm';
import { DemoMailbox } from './Demo';
import { useCodeRecipient } from './useChallenge';

const schema = routes.verifyCode.body.pick({ code: true });

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});

export function Code({ route, navigation }: ScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation();
  const challengeId = route.params?.challengeId ?? '';
  const email = useCodeRecipient(state => state.email);
  const form = useZodForm(schema, { code: '' });
  const verify = useSave(
    ({ code }: { code: string }) =>
      call(routes.verifyCode, { body: { challengeId, code } }),
    {
      form,
      fieldOf: { wrong_code: 'code' },
      onSuccess: startSession,
    },
  );
  const resend = useSave(
    () => call(routes.resendCode, { body: { challengeId } }),
    {
      onSuccess: challenge => {
        navigation.setParams(challenge);
        form.reset();
        toast(t('auth.code.resent'));
      },
    },
  );
  const submit = form.handleSubmit(verify.run);
  const ended = [verify.error, resend.error].find(
    error => error?.code === 'challenge_ended',
  );

  // A code that was pasted, filled in or typed in full needs no further tap.
  useEffect(() => {
    const { unsubscribe } = form.watch(({ code }, { type }) => {
      if (type === 'change' && field.emailedCode.safeParse(code).success)
        void submit();
    });
    return unsubscribe;
  }, [form, submit]);

  if (ended)
    return (
      <Screen title={t('auth.code.title')}>
        <Banner kind="error" message={ended.text} />
        <Button label={t('auth.code.startAgain')} onPress={navigation.goBack} />
      </Screen>
    );

  return (
    <Screen title={t('auth.code.title')}>
      <Text color="secondary">
        {email ? t('auth.code.sentTo', { email }) : t('auth.code.sent')}
      </Text>
      <DemoMailbox email={email} />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <SaveButton
        save={verify}
        label={t('auth.code.verify')}
        onPress={submit}
      />
      <SaveButton
        save={resend}
        variant="link"
        label={t('auth.code.resend')}
        onPress={resend.run}
      />
    </Screen>
  );
}
