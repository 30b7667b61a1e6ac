import { routes, type Student, type StudentStatus } from '@cafeteria/contract';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { PagedQuery } from '../models/query';
import { usePagedQuery } from './usePagedQuery';

const PAUSE_MS = 250;
const QUERY_MAX = 100;
const SHORT_LIST = 8;

export interface StudentSearch {
  text: string;
  setText: (text: string) => void;
  /** What is searched for: the text, once typing has paused. */
  term: string;
  query: PagedQuery<Student>;
}

/** A short list of matches, or with `browse` every student until some text is typed. */
export function useStudentSearch({
  status,
  browse = false,
}: {
  status?: StudentStatus;
  browse?: boolean;
}): StudentSearch {
  const [text, setText] = useState('');
  const typed = text.trim().slice(0, QUERY_MAX);
  const [settled] = useDebounce(typed, PAUSE_MS);
  const term = typed && settled;
  const query = usePagedQuery(
    routes.listStudents,
    browse || term
      ? {
          query: {
            q: term || undefined,
            status,
            limit: browse ? undefined : SHORT_LIST,
          },
        }
      : null,
    // At the counter, a tap on the last search's row would serve the wrong child.
    { keepPrevious: browse },
  );
  return { text, setText, term, query };
}
