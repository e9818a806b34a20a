jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The router's testing library asks for Reanimated's mock, which crashes bottom sheets.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest does not use Metro's resolver, which makes this swap in a demo build.
jest.mock('@/shared/config/wiring', () => jest.requireActual('@/dev/wiring.standin'));
