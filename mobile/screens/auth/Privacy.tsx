import { PRIVACY_NOTICE_VERSION } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export function Privacy(): ReactNode {
  const { t } = useTranslation();
  const sections = t('privacy.sections', { returnObjects: true });
  return (
    <Screen title={t('privacy.title')}>
      <Text variant="small" color="muted">
        {t('privacy.version', { version: PRIVACY_NOTICE_VERSION })}
      </Text>
      {Object.values(sections).map(({ title, text }) => (
        <Card key={title} style={layout.tightStack}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <Text color="secondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
