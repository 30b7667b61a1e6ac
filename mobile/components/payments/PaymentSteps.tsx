import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { Text } from '../Text';

const STEPS = ['amount', 'payment', 'credited'] as const;

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 4 },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.blue },
});

export function PaymentSteps({
  at,
}: {
  at: (typeof STEPS)[number];
}): ReactNode {
  const { t } = useTranslation();
  const current = STEPS.indexOf(at);
  return (
    <View
      accessible
      role="img"
      aria-label={t('topup.steps.label', {
        step: current + 1,
        name: t(`topup.steps.${at}`),
      })}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text
            variant={step === at ? 'tag' : 'caption'}
            color={step === at ? 'blue' : 'muted'}
          >
            {t(`topup.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
