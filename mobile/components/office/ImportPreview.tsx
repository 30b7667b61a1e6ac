import type { ImportResult } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Save } from '../../context/useSave';
import { GUTTER, layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { FigureCards } from '../FigureCards';
import { CheckboxRow } from '../forms/CheckboxField';
import { SaveButton } from '../forms/SaveButton';
import { Text } from '../Text';
import { ImportRows } from './ImportRows';

const ACTIONS = ['create', 'update', 'unchanged'] as const;

const styles = StyleSheet.create({ header: { paddingBottom: GUTTER } });

interface Props {
  fileName: string;
  preview: ImportResult;
  currency: string;
  /** Takes whether the changed names are confirmed. */
  commit: Save<boolean>;
  chooseAnother: ReactNode;
}

export function ImportPreview({
  fileName,
  preview,
  currency,
  commit,
  chooseAnother,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [confirmed, setConfirmed] = useState(false);
  const { problems, students } = preview;
  const blocked = problems.some(({ kind }) => kind !== 'name_changed');
  const renames = !blocked && problems.length > 0;
  const changes = students.some(({ action }) => action !== 'unchanged');
  const importable = renames || (!blocked && changes);

  const header = (
    <View style={[layout.stack, styles.header]}>
      <Text variant="heading" level={2}>
        {fileName}
      </Text>
      <FigureCards
        figures={[
          ...ACTIONS.map(action => ({
            label: t(`office.import.${action}`),
            value: `${students.filter(row => row.action === action).length}`,
          })),
          { label: t('office.import.problems'), value: `${problems.length}` },
        ]}
      />
      {blocked && <Banner kind="error" message={t('office.import.blocked')} />}
      {!blocked && !importable && (
        <Banner message={t('office.import.nothingNew')} />
      )}
      {renames && (
        <>
          <Banner kind="warning" message={t('office.import.namesChanged')} />
          <CheckboxRow
            label={t('office.import.confirmNames')}
            value={confirmed}
            onChange={setConfirmed}
          />
        </>
      )}
      {importable && (
        <SaveButton
          save={commit}
          label={t('office.import.action')}
          disabled={renames && !confirmed}
          onPress={() => commit.run(renames)}
        />
      )}
      {chooseAnother}
    </View>
  );
  return <ImportRows preview={preview} currency={currency} header={header} />;
}
