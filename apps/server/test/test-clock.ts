/** Runs at normal speed from wherever a test puts it. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (instant: Date | string) => void (offsetMs = new Date(instant).getTime() - Date.now()),
    advance: (milliseconds: number) => void (offsetMs += milliseconds),
  };
}
