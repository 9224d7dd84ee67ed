import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;
const RESOURCE_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: RESOURCE_NAME, value }),
  });
}

const addThemeAttribute: ResourceMod = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  }),
});

/** Replaces AppCompat's teal in Android's date and time dialogs, caret and selection handles. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);

export default withAccentColor;
