import {
  IMPORT_MAX_BYTES,
  routes,
  type ImportResult,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { ImportPreview } from '../../components/office/ImportPreview';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useSchool } from '../../context/schoolQueries';
import { useSave } from '../../context/useSave';
import { ApiError } from '../../models/ApiError';
import type { PickedFile } from '../../models/file';
import type { ScreenProps } from '../../models/navigation';
import { pickFile } from '../../storage/files';
import { toast } from '../../utils/toast';

interface Attempt {
  file: PickedFile;
  result: ImportResult;
  imported: boolean;
  /** Sets one preview apart from the next, whose names need confirming anew. */
  startedAt: number;
}

async function upload(
  file: PickedFile,
  query: { dryRun: boolean; confirmNames?: boolean },
): Promise<Attempt> {
  if (file.bytes.byteLength > IMPORT_MAX_BYTES)
    throw new ApiError('body_too_large', {
      status: 413,
      params: { limit: `${IMPORT_MAX_BYTES / 2 ** 20} MB` },
    });
  const startedAt = Date.now();
  const result = await call(routes.importStudents, {
    query,
    upload: file.bytes,
  });
  // With any problem the server imports nothing, and still answers 200.
  const imported = !query.dryRun && result.problems.length === 0;
  return { file, result, imported, startedAt };
}

export function ImportStudents({
  navigation,
}: ScreenProps<'ImportStudents'>): ReactNode {
  const { t } = useTranslation();
  const school = useSchool();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const preview = useSave(
    (file: PickedFile) => upload(file, { dryRun: true }),
    {
      invalidates: false,
      onSuccess: setAttempt,
      onError: () => setAttempt(null),
    },
  );
  const commit = useSave(
    async (confirmNames: boolean) =>
      attempt && upload(attempt.file, { dryRun: false, confirmNames }),
    { onSuccess: setAttempt },
  );

  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile();
      if (!file) return;
      commit.reset();
      await preview.run(file);
    } catch (cause) {
      toast(ApiError.from(cause).text, { kind: 'error' });
    }
  };

  const title = t('office.import.title');
  if (!attempt)
    return (
      <Screen title={title}>
        <Card>
          <Text>{t('office.import.help')}</Text>
          <Text color="secondary">{t('office.import.columns')}</Text>
          <Text color="secondary">{t('office.import.known')}</Text>
        </Card>
        <SaveButton
          icon="upload"
          save={preview}
          label={t('office.import.choose')}
          onPress={choose}
        />
      </Screen>
    );
  if (attempt.imported)
    return (
      <Screen title={title}>
        <Banner
          kind="success"
          title={t('office.import.doneTitle')}
          message={t('office.import.doneMessage', {
            created: attempt.result.created,
            updated: attempt.result.updated,
          })}
        />
        <Button
          icon="printer"
          label={t('office.print.title')}
          onPress={() => navigation.replace('PrintClass')}
        />
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Students' })}
        />
      </Screen>
    );
  return (
    <Screen title={title} scroll={false}>
      <Loaded query={school}>
        {({ currency }) => (
          <ImportPreview
            key={attempt.startedAt}
            fileName={attempt.file.name}
            preview={attempt.result}
            currency={currency}
            commit={commit}
            chooseAnother={
              <Button
                variant="secondary"
                label={t('office.import.chooseAnother')}
                busy={preview.busy}
                disabled={commit.busy}
                onPress={choose}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
