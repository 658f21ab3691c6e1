export type { Clock } from './clock';
export { readSettings, type Settings, SettingsError } from './settings';
export { type RunningServer, type ServerOptions, startServer } from './start';
