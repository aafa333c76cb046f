export interface UptimeClock {
  /**
   * Milliseconds since the phone booted, including sleep. The user cannot change it, and it
   * continues across app restarts. A value below an earlier one means that the phone rebooted.
   */
  getUptimeMs(): number;
}
