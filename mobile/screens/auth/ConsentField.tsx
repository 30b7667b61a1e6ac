import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxField } from '../../components/forms/CheckboxField';
import { useAppNavigation } from '../../utils/useAppNavigation';

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginLeft: 24,
    flexShrink: 1,
    maxWidth: '92%',
  },
});

export function ConsentField<Fields extends FieldValues>(props: {
  control: Control<Fields, unknown, unknown>;
  name: Path<Fields>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View>
      <CheckboxField {...props} label={t('auth.consent')} />
      <Button
        variant="link"
        label={t('auth.readNotice')}
        onPress={() => navigation.navigate('Privacy')}
        style={styles.link}
      />
    </View>
  );
}
