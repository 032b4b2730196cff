import fs from 'node:fs';
import path from 'node:path';

import { withFinalizedMod, XML, type ConfigPlugin } from 'expo/config-plugins';

import pickerStrings from '../locales/native/widget-picker.json';

const RESOURCE_DIRECTORIES = { en: 'values', ar: 'values-b+ar' };

async function writePickerStrings(resourceRoot: string, language: keyof typeof pickerStrings): Promise<void> {
  const strings = Object.entries(pickerStrings[language]).map(([name, text]) => ({ $: { name }, _: text }));
  await XML.writeXMLAsync({
    path: path.join(resourceRoot, RESOURCE_DIRECTORIES[language], 'widget_strings.xml'),
    xml: { resources: { string: strings } },
  });
}

/** react-native-android-widget has no option for the category and always writes home_screen. */
function allowOnLockScreen(providerPath: string): void {
  const providerXml = fs.readFileSync(providerPath, 'utf8');
  fs.writeFileSync(
    providerPath,
    providerXml.replace('widgetCategory="home_screen"', 'widgetCategory="home_screen|keyguard"'),
  );
}

/** Localises the widgets' entries in the launcher's picker, and offers them on the lock screen too. */
const withAndroidWidgetPicker: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const resourceRoot = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      await writePickerStrings(resourceRoot, 'en');
      await writePickerStrings(resourceRoot, 'ar');
      // app.json names the English previews, which the library copies to drawable/ under the same file names.
      fs.cpSync(
        path.join(mod.modRequest.projectRoot, 'assets/widget-previews/ar'),
        path.join(resourceRoot, 'drawable-b+ar'),
        { recursive: true },
      );
      for (const fileName of fs.readdirSync(path.join(resourceRoot, 'xml'))) {
        if (fileName.startsWith('widgetprovider_'))
          allowOnLockScreen(path.join(resourceRoot, 'xml', fileName));
      }
      return mod;
    },
  ]);

export default withAndroidWidgetPicker;
