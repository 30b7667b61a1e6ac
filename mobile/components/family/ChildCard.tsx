import { fullName, type Child } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLow } from '../../data/family';
import { GUTTER, layout } from '../../styles/layout';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ChildFacts, ChildTag } from './ChildFacts';
import { TopUpButton } from './TopUpButton';

const styles = StyleSheet.create({
  body: { padding: GUTTER, paddingTop: 12, gap: 10 },
  money: { rowGap: 8 },
  // The button stays small beside the balance, and fills a line of its own.
  balance: { flexGrow: 1000, maxWidth: '100%' },
  button: { flexGrow: 1 },
});

export function ChildCard({ child }: { child: Child }): ReactNode {
  const format = useFormat();
  const navigation = useAppNavigation();
  const name = fullName(child);
  return (
    <Card flush role="group" aria-label={name}>
      <ListRow
        first
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={[child.className, child.schoolName]
          .filter(Boolean)
          .join(' · ')}
        onPress={() =>
          navigation.navigate('ChildDetail', { studentId: child.id })
        }
      />
      <View style={[layout.divided, styles.body]}>
        <View style={[layout.spread, styles.money]}>
          <View accessible style={styles.balance}>
            <Text variant="balance">
              {format.money(child.balance, child.currency)}
            </Text>
            <ChildTag child={child} />
          </View>
          <TopUpButton
            child={child}
            variant={isLow(child) ? 'primary' : 'secondary'}
            style={styles.button}
          />
        </View>
        <ChildFacts child={child} />
      </View>
    </Card>
  );
}
