import type { Fuel } from '@petrol/contract';
import { useAppSelector } from '@/store/hooks';

/** The fuel whose prices are shown, on the phone and in the car. */
export const useFuel = (): Fuel => useAppSelector((state) => state.browsing.fuel ?? 'E10');
