const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUDE_RECORDS = `    // Records stay on this device, so their folder is left out of iCloud backups.
    var records = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("SQLite")
    var deviceOnly = URLResourceValues()
    deviceOnly.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: records, withIntermediateDirectories: true)
    try? records.setResourceValues(deviceOnly)

`;

/** iOS backs up the Documents folder, where expo-sqlite keeps its files, unless told not to. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH)) throw new Error('AppDelegate has changed: the iCloud exclusion has no place to go');
    if (!contents.includes(EXCLUDE_RECORDS))
      mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE_RECORDS + LAUNCH);
    return mod;
  });
