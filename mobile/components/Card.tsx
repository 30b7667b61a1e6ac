import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../styles/colors';
import { GUTTER, layout, RADIUS } from '../styles/layout';
import { Button } from './Button';
import { Text } from './Text';

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: RADIUS },
  padded: { padding: GUTTER, gap: 12 },
  flush: { overflow: 'hidden' },
  title: { padding: GUTTER },
  link: { minHeight: 52, flexDirection: 'row-reverse', borderRadius: 0 },
  balance: { backgroundColor: colors.blue, gap: 4 },
});

/** `flush` drops the padding, for rows that run from edge to edge. */
export function Card({
  flush = false,
  style,
  ...props
}: ViewProps & { flush?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
    />
  );
}

interface SectionCardProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A titled card of rows, which may end in a link to the rest of them. */
export function SectionCard({
  title,
  link,
  children,
}: SectionCardProps): ReactNode {
  return (
    <Card flush>
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {children}
      {link && (
        <Button
          {...link}
          variant="link"
          icon="chevron-right"
          style={[layout.divided, styles.link]}
        />
      )}
    </Card>
  );
}

interface BalanceCardProps {
  label: string;
  amount: string;
  caption?: string;
  children?: ReactNode;
}

export function BalanceCard({
  label,
  amount,
  caption,
  children,
}: BalanceCardProps): ReactNode {
  return (
    <Card style={styles.balance}>
      <Text variant="strong" color="white">
        {label}
      </Text>
      <Text variant="balance" color="white">
        {amount}
      </Text>
      {caption ? (
        <Text variant="small" color="white">
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
