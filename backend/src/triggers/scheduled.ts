import { FUNCTIONS_REGION } from '@vrelo/core';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';

type Timetable = Required<Pick<ScheduleOptions, 'schedule' | 'memory' | 'timeoutSeconds'>> &
  Pick<ScheduleOptions, 'secrets'>;

/** A job that runs on a timetable, one run at a time. */
export function scheduled(timetable: Timetable, job: (now: number) => Promise<unknown>) {
  return onSchedule(
    { region: FUNCTIONS_REGION, concurrency: 1, maxInstances: 1, ...timetable },
    async () => {
      await job(Date.now());
    },
  );
}
