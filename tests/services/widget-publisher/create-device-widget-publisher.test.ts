import { Platform } from 'react-native';

import appConfig from '@/app.json';
import { createDeviceWidgetPublisher } from '@/services/widget-publisher/create-device-widget-publisher';
import { createTestCache, FRIDAY_AFTERNOON_MS } from '@/tests/widgets/widget-fixtures';
import { registerWidgets } from '@/widgets/register-widgets';

// Each mock records what it is asked to update, and throws when the other platform's code evaluates it.
const mockUpdatedWidgetNames = [];

function mockOnPlatform(platform, moduleExports) {
  if (jest.requireActual('react-native').Platform.OS !== platform) {
    throw new Error(`A module for ${platform} was evaluated on the other platform.`);
  }
  return moduleExports;
}

jest.mock('expo-widgets', () =>
  mockOnPlatform('ios', {
    createWidget: (name) => ({ updateTimeline: () => mockUpdatedWidgetNames.push(name) }),
  }),
);
jest.mock('@expo/ui/swift-ui', () => mockOnPlatform('ios', {}));
jest.mock('@expo/ui/swift-ui/modifiers', () => mockOnPlatform('ios', {}));
jest.mock('@/modules/widget-alarm', () => mockOnPlatform('android', {}));
jest.mock('react-native-android-widget', () =>
  mockOnPlatform('android', {
    registerWidgetTaskHandler: () => {},
    requestWidgetUpdate: async ({ widgetName }) => mockUpdatedWidgetNames.push(widgetName),
  }),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test("the adapter is the platform's own", () => {
  expect(createDeviceWidgetPublisher().platform).toBe(Platform.OS);
});

test('a publication updates every widget that app.json declares for the platform', async () => {
  const libraryName = Platform.OS === 'ios' ? 'expo-widgets' : 'react-native-android-widget';
  const [, { widgets }] = appConfig.expo.plugins.find(([pluginName]) => pluginName === libraryName);
  registerWidgets();

  await createDeviceWidgetPublisher().publish(createTestCache(), FRIDAY_AFTERNOON_MS);

  expect(mockUpdatedWidgetNames).toEqual(widgets.map(({ name }) => name));
});
