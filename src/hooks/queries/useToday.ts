import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LocalDate } from '../../domain/entities';
import { toLocalDate } from '../../domain/localDate';
import { useServices } from '../../services/ServicesContext';
import { useOnForeground } from '../useOnForeground';

const DATE_CHECK_INTERVAL_MS = 5000;

export function useToday(): LocalDate {
  const { getCurrentTime } = useServices();
  const getToday = (): LocalDate => toLocalDate(getCurrentTime());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
  }).data;
}

/**
 * Streaks, due cards and the chart depend on the local date, which changes at
 * midnight, with the time zone, and while the app is in the background.
 */
export function useRefreshOnDateChange(): void {
  const { getCurrentTime } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();

  useOnForeground(() => queryClient.invalidateQueries());
  useEffect(() => {
    const interval = setInterval(() => {
      if (toLocalDate(getCurrentTime()) !== today) {
        queryClient.invalidateQueries();
      }
    }, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getCurrentTime, queryClient, today]);
}
