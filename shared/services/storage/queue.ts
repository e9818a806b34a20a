import { createQueue } from '../createQueue';

/** Every write to the device's storage runs here. A task must not wait for a later one. */
export const enqueue = createQueue();
