import { readSettings, type Settings, SettingsError, startServer } from '@petrol/server';
import { EXIT_BAD_SETTING, Failure } from './failure';
import { runUntilStopped } from './run-until-stopped';

function settingsOrFailure(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    throw error instanceof SettingsError ? new Failure(error.message, EXIT_BAD_SETTING) : error;
  }
}

export async function serve(): Promise<void> {
  const settings = settingsOrFailure();
  await runUntilStopped(() => startServer(settings));
}
