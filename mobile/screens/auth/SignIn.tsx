import { routes } from '@cafeteria/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import logo from '../../assets/logo.png';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { LanguageChips } from '../../components/LanguageChips';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { layout } from '../../styles/layout';
import { useZodForm } from '../../utils/useZodForm';
import { DemoAccounts } from './Demo';
import { useChallenge } from './useChallenge';

const styles = StyleSheet.create({ logo: { width: 56, height: 56 } });

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t, i18n } = useTranslation();
  const reason = useSession(state => state.signOutReason);
  const form = useZodForm(routes.login.body, { email: '', password: '' });
  const save = useSave(
    (body: { email: string; password: string }) => call(routes.login, { body }),
    { form, onSuccess: useChallenge() },
  );
  const submit = form.handleSubmit(save.run);

  return (
    <Screen title={t('auth.signIn')}>
      <Card style={layout.row}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <View style={layout.fill}>
          <Text variant="heading">{t('common.appName')}</Text>
          <Text variant="small" color="secondary">
            {t('auth.tagline')}
          </Text>
        </View>
      </Card>
      {reason && (
        <Banner
          kind={reason === 'expired' ? 'info' : 'success'}
          message={t(`auth.signedOut.${reason}`)}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <SaveButton save={save} label={t('common.continue')} onPress={submit} />
      <View>
        <Button
          variant="link"
          label={t('auth.forgot.link')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Button
          variant="link"
          label={t('auth.register.link')}
          onPress={() => navigation.navigate('Register')}
        />
      </View>
      <DemoAccounts
        onPick={account => {
          form.reset(account);
          void submit();
        }}
      />
      <View style={layout.centered}>
        <LanguageChips onChange={i18n.changeLanguage} />
      </View>
    </Screen>
  );
}
