import {
  routes,
  type LocalDate,
  type School,
  type Student,
} from '@cafeteria/contract';
import type { Query } from '../models/query';
import { setCached } from './cache';
import { useQuery } from './useQuery';

export function useSchool(): Query<School> {
  return useQuery(routes.getSchool, {}, { pollMs: false });
}

export function useStudent(id: string | undefined): Query<Student> {
  return useQuery(routes.getStudent, id ? { params: { id } } : null);
}

/** Lets the next screen draw a student at once, from a list or a scan. */
export function rememberStudent(student: Student): void {
  setCached(routes.getStudent, { params: { id: student.id } }, student);
}

/** Today at the school, whatever the device's clock says. */
export function useSchoolDay(): Query<LocalDate> {
  const dashboard = useQuery(routes.getDashboard);
  return { ...dashboard, data: dashboard.data?.localDate };
}

/** Two queries as one, which has data once both do. */
export function both<One, Other>(
  one: Query<One>,
  other: Query<Other>,
): Query<[One, Other]> {
  const times = [one, other].flatMap(query => query.updatedAt ?? []);
  return {
    data:
      one.data === undefined || other.data === undefined
        ? undefined
        : [one.data, other.data],
    error: one.error ?? other.error,
    updatedAt: times.length > 0 ? Math.min(...times) : undefined,
    refetch: async () => {
      await Promise.all([one.refetch(), other.refetch()]);
    },
  };
}
