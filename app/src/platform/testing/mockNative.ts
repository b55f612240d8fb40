jest.mock('../../../modules/push-to-talk', () => new (require('./standIns').PushToTalkStandIn)());
jest.mock(
  '../../../modules/radio-service',
  () => new (require('./standIns').RadioServiceStandIn)(),
);
jest.mock('../../../modules/store-kit', () => new (require('./standIns').StoreKitStandIn)());
jest.mock('../../../modules/opus-codec', () => new (require('./standIns').OpusStandIn)());
jest.mock('react-native-audio-api', () =>
  require('./libraryStandIns').audioApiStandIn(() => require('../clock').clock.now()),
);
jest.mock('expo-notifications', () => require('./libraryStandIns').notificationsStandIn());
jest.mock('expo-location', () =>
  require('./libraryStandIns').locationStandIn(() => require('../clock').clock.now()),
);
jest.mock('expo-task-manager', () => require('expo-location'));
jest.mock('expo-image-manipulator', () => require('./manipulatorStandIn').manipulatorStandIn());
