import { router } from 'expo-router';
import { useDatabase, useServices } from '@/context/app';
import type { Decimal } from '@/lib/decimal';
import { getCalculator, type Calculator } from './calculator';

export function useCalculator(): Calculator {
  return getCalculator(useDatabase(), useServices().clock);
}

export function useSendToCalculator(): (value: Decimal) => void {
  const calculator = useCalculator();
  return (value) => {
    calculator.receiveValue(value);
    router.dismissTo('/');
  };
}
