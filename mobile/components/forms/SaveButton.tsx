import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SaveState } from '../../context/useSave';
import { layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Shows a save's progress and failure, and reads Retry when that can help. */
export function SaveButton({
  save,
  label,
  ...button
}: ComponentProps<typeof Button> & { save: SaveState }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      {save.error && <Banner kind="error" message={save.error.text} />}
      <Button
        {...button}
        busy={save.busy}
        label={save.error?.retryable ? t('common.retry') : label}
      />
    </View>
  );
}
