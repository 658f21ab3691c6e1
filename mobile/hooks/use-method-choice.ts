import type { PaymentMethod } from '@petrol/contract';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';

interface MethodChoice {
  methods: PaymentMethod[];
  method: PaymentMethod | undefined;
  choose: (id: string) => void;
}

/** The method for one purchase: the default, until the driver picks another or links one for it. */
export function useMethodChoice(): MethodChoice {
  const methods = useAppSelector((state) => state.driver.methods);
  const [choice, setChoice] = useState({ id: '', among: methods });
  const method =
    methods.find(({ id }) => choice.among.length > 0 && !choice.among.some((known) => known.id === id)) ??
    methods.find(({ id }) => id === choice.id) ??
    methods.find(({ isDefault }) => isDefault) ??
    methods[0];
  return { methods, method, choose: (id) => setChoice({ id, among: methods }) };
}
