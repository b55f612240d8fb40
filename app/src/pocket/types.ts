/** What keeps the radio working, on one operating system, with the app out of sight. */
export interface Pocket {
  /** Keeps the OS's channel, service or notification in step with the shift. */
  start(endShift: () => void): void;
  /** Asks for whatever a shift uses and the user has not yet answered. A refusal stops nothing. */
  askForShiftPermissions(): Promise<void>;
}
