import { onSchedule } from 'firebase-functions/scheduler';
import { PLACEMENT, type Sizing } from './sizing';

interface Timetable extends Omit<Sizing, 'concurrency' | 'maxInstances'> {
  schedule: string;
}

/** A job that runs on a timetable, one run at a time. */
export function scheduled(timetable: Timetable, job: (now: number) => Promise<unknown>) {
  return onSchedule({ ...PLACEMENT, concurrency: 1, maxInstances: 1, ...timetable }, async () => {
    await job(Date.now());
  });
}
