import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';

export type AgendaPhase = 'past' | 'current' | 'next' | 'later';

/**
 * Groups a day's sorted occurrences by their relation to nowMs. The server sends a kiosk no private event;
 * this filter keeps one off the wall even if the device somehow holds it.
 */
export function buildFamilyAgenda(
  occurrences: Occurrence[],
  nowMs: number,
): Record<AgendaPhase, Occurrence[]> {
  const agenda: Record<AgendaPhase, Occurrence[]> = { past: [], current: [], next: [], later: [] };
  const familyOccurrences = occurrences.filter(({ event }) => event.visibility === 'family');
  const nextStartMs = familyOccurrences.find(({ startMs }) => startMs > nowMs)?.startMs;

  function getPhase({ startMs, endMs }: Occurrence): AgendaPhase {
    if (startMs > nowMs) return startMs === nextStartMs ? 'next' : 'later';
    return endMs > nowMs || startMs === nowMs ? 'current' : 'past';
  }

  for (const occurrence of familyOccurrences) agenda[getPhase(occurrence)].push(occurrence);
  return agenda;
}
