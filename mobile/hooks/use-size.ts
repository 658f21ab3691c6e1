import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/rules/map-area';

/** A view's size, once it has one. A screen that is covered reports none, and keeps its last. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
        setSize({ width, height });
    },
  ];
}
