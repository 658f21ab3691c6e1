import type { Position } from '@petrol/contract';

export type Reading =
  | { status: 'PRECISE' | 'APPROXIMATE'; position: Position }
  | { status: 'DENIED' | 'SWITCHED_OFF'; position: null };

/** A position vaguer than this cannot tell one station from the next. */
const PRECISE_WITHIN_M = 500;

export function readingOf(
  coords: { latitude: number; longitude: number; accuracy: number | null },
  precisionGranted = true,
): Reading {
  const precise = precisionGranted && (coords.accuracy ?? 0) <= PRECISE_WITHIN_M;
  return {
    status: precise ? 'PRECISE' : 'APPROXIMATE',
    position: { lat: coords.latitude, lng: coords.longitude },
  };
}
