/** No phone can be asked for "every 15 s or 50 m", so the rules pick from frequent fixes. */
export const FIX_EVERY_MS = 2000;

/** Behind other apps, fixes are gathered so that each run of the task has one upload to make. */
export const BATCH_EVERY_MS = 15_000;
