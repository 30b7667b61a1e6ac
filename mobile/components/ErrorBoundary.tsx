import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { clearCache } from '../context/cache';
import { i18n } from '../locales';
import { layout } from '../styles/layout';
import { EmptyState } from './States';

interface Props {
  /** Stands in for the children once they have failed. */
  fallback?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  constructor(props: Props) {
    super(props);
    this.state = { failed: false };
  }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  // A cached reply that cannot be drawn would fail again.
  private restart = (): void => {
    clearCache();
    this.setState({ failed: false });
  };

  render(): ReactNode {
    const { children, fallback } = this.props;
    const { failed } = this.state;
    if (!failed) return children;
    return (
      fallback ?? (
        <View role="alert" style={[layout.page, layout.centered]}>
          <EmptyState
            icon="alert-triangle"
            tone="red"
            title={i18n.t('common.crash.title')}
            message={i18n.t('common.crash.message')}
            action={{
              label: i18n.t('common.crash.restart'),
              onPress: this.restart,
            }}
          />
        </View>
      )
    );
  }
}
