import type { Position } from '@petrol/contract';

const METRES_PER_DEGREE = 111_195;

/** A position some way off, on a flat map: good for a few kilometres. North is 0 degrees. */
export function moved(from: Position, metres: number, bearingDegrees: number): Position {
  const bearing = (bearingDegrees * Math.PI) / 180;
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: Number((from.lat + degrees * Math.cos(bearing)).toFixed(6)),
    lng: Number((from.lng + (degrees * Math.sin(bearing)) / Math.cos((from.lat * Math.PI) / 180)).toFixed(6)),
  };
}
