import {type Settings, readSettings} from '../settings';

/** A quiet local-mode server on a free port, whatever the environment holds. */
export function localSettings(overrides: Partial<Settings> & Pick<Settings, 'dataDir'>): Settings {
  return {...readSettings('local', {port: '0'}, {LOG_LEVEL: 'silent'}), ...overrides};
}
