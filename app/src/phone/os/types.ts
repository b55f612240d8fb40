/** What keeps the radio alive on one operating system. */
export interface Os {
  /** Keeps the OS's channel, service or notification in step with the shift. */
  start(): void;
  /** Asks for whatever a shift uses and the user has not yet answered. A refusal stops nothing. */
  askForShiftPermissions(): Promise<void>;
}
