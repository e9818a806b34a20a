import type * as Phone from './backgroundTask';

// A page does no work once it is closed.
export const defineBackgroundTask: typeof Phone.defineBackgroundTask = () => undefined;
export const scheduleBackgroundTask: typeof Phone.scheduleBackgroundTask = async () => undefined;
