export const countOf = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const countAnalyses = (count: number) => countOf(count, 'analysis', 'analyses');

/** As the device writes it, with a 12- or 24-hour clock. */
export function timeOfDay(instant: string | Date): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
