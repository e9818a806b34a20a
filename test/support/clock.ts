import { add } from 'date-fns/add';

/** Starts each test of a file at a fixed time, which moves only when told. Timers stay real, as sockets need them. */
export function setUpClock(start) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
  const doNotFake = [...timers, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'];
  beforeEach(() => jest.useFakeTimers({ now: new Date(start), doNotFake }));
  afterEach(() => jest.useRealTimers());
  return { advance: (duration) => jest.setSystemTime(add(new Date(), duration)) };
}
