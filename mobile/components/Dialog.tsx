import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { GUTTER, layout } from '../styles/layout';
import { Card } from './Card';
import { Text } from './Text';

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, paddingHorizontal: '3%', paddingVertical: GUTTER },
  card: { width: '100%', maxWidth: 400 },
});

interface Props {
  title: string;
  /** Called for Escape and for Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** It is open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={layout.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.centered, styles.content]}
          >
            <Card style={styles.card}>
              <Text variant="figure" level={2}>
                {title}
              </Text>
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
