import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions:';

const SWIFT_STATEMENTS = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)

`;

export function addBackupExclusion(appDelegateSource: string): string {
  if (appDelegateSource.includes(SWIFT_STATEMENTS)) return appDelegateSource;
  if (!appDelegateSource.includes(ANCHOR)) {
    throw new Error(`AppDelegate.swift has no line that starts with "${ANCHOR.trim()}"`);
  }
  return appDelegateSource.replace(ANCHOR, SWIFT_STATEMENTS + ANCHOR);
}

/**
 * Keeps the drawings' PNG files out of iCloud backups. AsyncStorage excludes its own directory, but
 * expo-file-system has no equivalent option.
 */
const withDocumentsBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = addBackupExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });

export default withDocumentsBackupExclusion;
