import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadingState } from './States';

/** For the web: a heavy component that is fetched when first drawn, which can fail. */
export function lazyPart<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Part = lazy(load);
  return function LazyPart(props: Props): ReactNode {
    const { t } = useTranslation();
    const retry = {
      label: t('common.retry'),
      onPress: () => window.location.reload(),
    };
    return (
      <ErrorBoundary
        fallback={
          <Banner
            kind="error"
            message={t('common.loadFailed')}
            action={retry}
          />
        }
      >
        <Suspense fallback={<LoadingState />}>
          <Part {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
