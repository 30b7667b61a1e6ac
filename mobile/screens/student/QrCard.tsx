import type { RouteResponse, routes } from '@cafeteria/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../components/Card';
import { Loaded, EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { currentCode } from '../../data/qrCodes';
import type { Query } from '../../models/query';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { useScreenVisible } from '../../utils/useAppActive';

const SIZE_MAX = 320;
const QUIET_MODULES = 4;
/** Our codes never fit a smaller symbol, and a larger one only gains margin. */
const FEWEST_MODULES = 29;

const styles = StyleSheet.create({ card: { gap: 0, paddingHorizontal: 8 } });

function useNow(): number {
  const visible = useScreenVisible();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!visible) return undefined;
    const tick = (): void => setNow(Date.now());
    tick();
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [visible]);
  return now;
}

export function QrCard({
  query,
}: {
  query: Query<RouteResponse<typeof routes.getQrCodes>>;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const size = Math.min(useWindowDimensions().width - 48, SIZE_MAX);
  const current =
    query.data && currentCode(query.data, now - (query.updatedAt ?? now));

  if (!current)
    return (
      <Card>
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="wifi-off"
              tone="grey"
              title={t('student.code.ranOut')}
              message={t('student.code.ranOutHint')}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          )}
        </Loaded>
      </Card>
    );

  return (
    <Card style={[layout.centered, styles.card]}>
      <Text variant="strong" align="center">
        {t('student.code.hint')}
      </Text>
      <View accessible role="img" aria-label={t('student.code.label')}>
        <QRCode
          value={current.code}
          size={size}
          quietZone={(size * QUIET_MODULES) / FEWEST_MODULES}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Text variant="small" color="muted" align="center">
        {t('student.code.refreshesIn', { seconds: current.secondsLeft })}
      </Text>
    </Card>
  );
}
