import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** Runs from 0 to 1 again and again, or rests at 0 for those who prefer reduced motion. */
export function usePulse(): Animated.Value {
  const [phase] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const loop = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: 1600, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return () => loop.reset();
  }, [phase, still]);
  return phase;
}
