import { router } from 'expo-router';
import { useMemo } from 'react';
import { useDatabase, useServices } from '@/context/app';
import type { Decimal } from '@/lib/decimal';
import { createCalculator, type Calculator } from './calculator';

export function useCalculator(): Calculator {
  const database = useDatabase();
  const { clock } = useServices();
  return useMemo(() => createCalculator(database, clock), [database, clock]);
}

export function useSendToCalculator(): (value: Decimal) => void {
  const calculator = useCalculator();
  return (value) => {
    calculator.receiveValue(value);
    router.dismissTo('/');
  };
}
