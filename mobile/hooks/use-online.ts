import { useAppSelector } from '@/store/hooks';

export const useOnline = (): boolean => useAppSelector((state) => state.device.online);
