import type { Transaction } from '@cafeteria/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/SearchField';
import { Scanner } from '../../components/scanner/Scanner';
import { Screen } from '../../components/Screen';
import { ServedBanner } from '../../components/staff/ServedBanner';
import { StudentMatches } from '../../components/staff/StudentMatches';
import { UndoDialog } from '../../components/staff/UndoDialog';
import { Loaded } from '../../components/States';
import { useOnline } from '../../context/connection';
import { useSchool } from '../../context/schoolQueries';
import { useTill } from '../../context/till';
import { useCodeReader } from '../../context/useCodeReader';
import { useStudentSearch } from '../../context/useStudentSearch';
import { couldBeCard, looksLikeCode } from '../../data/scanGate';
import type { TextKey } from '../../locales';
import type { ApiError, FailureCode } from '../../models/ApiError';
import type { ScreenProps } from '../../models/navigation';

const ADVICE: Partial<Record<FailureCode, TextKey>> = {
  code_expired: 'staff.scan.expiredHelp',
  already_served: 'staff.scan.servedHelp',
};

function Refusal({ error }: { error: ApiError }): ReactNode {
  const { t } = useTranslation();
  const advice = ADVICE[error.code];
  if (advice)
    return <Banner kind="error" title={error.text} message={t(advice)} />;
  return <Banner kind="error" message={error.text} />;
}

/** Shows the cashier that nothing can be confirmed, and what to do meanwhile. */
function OfflineTill(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        kind="warning"
        title={t('staff.offline')}
        message={t('staff.scan.offlineHelp')}
      />
      <Button disabled label={t('staff.confirm.action')} onPress={() => {}} />
    </>
  );
}

export function Scan({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const school = useSchool();
  const search = useStudentSearch({ status: 'active' });
  const reader = useCodeReader();
  const served = useTill(till => till.served);
  const [undoing, setUndoing] = useState<Transaction | null>(null);
  const field = useRef<TextInput>(null);
  const scansByKeyboard = useRef(false);

  // Only then, since on a phone the focus would raise the keyboard over the camera.
  useFocusEffect(
    useCallback(() => {
      if (!scansByKeyboard.current) return undefined;
      scansByKeyboard.current = false;
      const frame = requestAnimationFrame(() => field.current?.focus());
      return () => cancelAnimationFrame(frame);
    }, []),
  );

  function readyForNextCode(): void {
    search.setText('');
    scansByKeyboard.current = true;
  }

  async function enterCode(typed: string): Promise<void> {
    if (looksLikeCode(typed)) {
      readyForNextCode();
      if (online) reader.lookUp(typed);
    } else if (online && couldBeCard(typed) && (await reader.tryAsCard(typed)))
      readyForNextCode();
  }

  return (
    <Screen title={t('staff.tabs.scan')} queries={[school]}>
      <SearchField
        ref={field}
        label={t('staff.search.label')}
        value={search.text}
        onChangeText={search.setText}
        blurOnSubmit={false}
        // A scanner types faster than the state follows, so the event's text is used.
        onSubmitEditing={event => enterCode(event.nativeEvent.text.trim())}
      />
      {search.term ? (
        <Loaded query={school}>
          {({ currency }) => (
            <StudentMatches
              search={search}
              currency={currency}
              onPick={({ id }) =>
                navigation.navigate('ConfirmMeal', { studentId: id })
              }
            />
          )}
        </Loaded>
      ) : null}
      {online && reader.refusal && <Refusal error={reader.refusal} />}
      {online && served && (
        <ServedBanner meal={served} onUndo={() => setUndoing(served)} />
      )}
      {online ? (
        <Scanner
          caption={t(reader.busy ? 'staff.scan.lookingUp' : 'staff.scan.aim')}
          onCode={code => undoing ?? reader.read(code)}
        />
      ) : (
        <OfflineTill />
      )}
      {undoing && (
        <UndoDialog transaction={undoing} onClose={() => setUndoing(null)} />
      )}
    </Screen>
  );
}
