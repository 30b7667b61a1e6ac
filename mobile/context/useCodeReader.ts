import { routes } from '@cafeteria/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { call } from '../clients/api';
import { createScanGate } from '../data/scanGate';
import { ApiError } from '../models/ApiError';
import { useAppNavigation } from '../utils/useAppNavigation';
import { rememberStudent } from './schoolQueries';
import { useTill } from './till';

export interface CodeReader {
  /** For a code that someone entered on purpose. */
  lookUp: (code: string) => void;
  /** For a word that may be a name or a card. Tells whether it was a card. */
  tryAsCard: (word: string) => Promise<boolean>;
  /** For the camera's stream of reads. */
  read: (code: string) => void;
  busy: boolean;
  refusal: ApiError | null;
}

/** Turns a code into an open Confirm meal, one child at a time. */
export function useCodeReader(): CodeReader {
  const navigation = useAppNavigation();
  const [gate] = useState(createScanGate);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  // A ref, since the next read can come before the next render.
  const inHand = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (inHand.current) gate.holdBriefly(inHand.current);
      inHand.current = null;
      return () => setRefusal(null);
    }, [gate]),
  );

  async function lookUp(code: string, mayBeName = false): Promise<boolean> {
    if (inHand.current || !navigation.isFocused()) return false;
    inHand.current = code;
    setBusy(true);
    setRefusal(null);
    try {
      const scan = await call(routes.scan, { body: { code } });
      if (!navigation.isFocused()) return true;
      rememberStudent(scan.student);
      useTill.setState({ scan });
      navigation.navigate('ConfirmMeal', { studentId: scan.student.id });
      return true;
    } catch (cause) {
      gate.holdWhileSeen(code);
      inHand.current = null;
      const error = ApiError.from(cause);
      if (mayBeName && error.code === 'student_unknown') return false;
      setRefusal(error);
      return !error.retryable;
    } finally {
      setBusy(false);
    }
  }

  return {
    lookUp,
    tryAsCard: word => lookUp(word, true),
    read: code => {
      if (code && gate.admits(code)) void lookUp(code);
    },
    busy,
    refusal,
  };
}
