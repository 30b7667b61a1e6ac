import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Query } from '../models/query';
import { layout } from '../styles/layout';
import { useAppNavigation } from '../utils/useAppNavigation';
import { useTitleFocus } from '../utils/useTitleFocus';
import { IconButton } from './Button';
import { OfflineBar } from './OfflineBar';
import { Text } from './Text';
import { useScrollProps } from './useScrollProps';

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: 8, gap: 4 },
  back: { marginLeft: -10 },
  title: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  footer: { paddingVertical: 12 },
  // A browser's Tab key would otherwise reach the tabs that lie behind this one.
  behind: Platform.OS === 'web' ? { display: 'none' } : {},
});

interface Props {
  title: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  /** What the screen shows, for pull to refresh and the offline bar. */
  queries?: Query<unknown>[];
  /** False when the child is a list, which scrolls by itself. */
  scroll?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. It draws its own title, which a native header would cut short. */
export function Screen({
  title,
  action,
  queries = [],
  scroll = true,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const focused = useIsFocused();
  const isTab = useNavigationState(state => state.type === 'tab');
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const titleRef = useTitleFocus(focused);
  const scrollProps = useScrollProps(queries);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.page, !focused && styles.behind]}
    >
      <SafeAreaView
        edges={isTab ? ['top', 'left', 'right'] : undefined}
        style={layout.fill}
      >
        <View style={[layout.column, layout.row, styles.header]}>
          {!isTab && !isFirst && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <View ref={titleRef} tabIndex={-1} style={styles.title}>
            <Text variant="title" level={1} numberOfLines={3}>
              {title}
            </Text>
          </View>
          {action}
        </View>
        <OfflineBar queries={queries} />
        {scroll ? (
          <ScrollView {...scrollProps}>
            <View style={layout.stack}>{children}</View>
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <View style={layout.divided}>
            <View style={[layout.column, layout.tightStack, styles.footer]}>
              {footer}
            </View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
