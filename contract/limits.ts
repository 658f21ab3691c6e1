export const PREPAY_MIN_CENTS = 500;
export const PREPAY_MAX_CENTS = 15_000;
export const PREPAY_PRESETS_CENTS = [2000, 4000, 6000, PREPAY_MAX_CENTS] as const;

export const REFUEL_RADIUS_M = 300;
export const RELEASE_DEADLINE_MS = 60_000;
export const NOZZLE_DEADLINE_MS = 180_000;
/** The longest that a driver waits on PayPal or a till before being told where things stand. */
export const PATIENCE_MS = 10_000;

export const PRICE_STALE_AFTER_MS = 3_600_000;
export const STATIONS_DEFAULT_LIMIT = 50;
export const STATIONS_MAX_LIMIT = 500;
export const PUMP_MAX_NUMBER = 999;

export const MILEAGE_MAX_KM = 2_000_000;
export const VEHICLE_MAX_LENGTH = 40;
export const NOTE_MAX_LENGTH = 200;
export const FEEDBACK_MAX_LENGTH = 2000;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 200;

export const APP_SCHEME = 'petrolpay';
