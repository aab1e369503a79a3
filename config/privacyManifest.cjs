/** What reaches the server. Sleep data stays on the phone, but moods and transcripts are Health. */
const COLLECTED_DATA_TYPES = [
  'AudioData',
  'EmailAddress',
  'Health',
  'OtherUserContent',
  'PurchaseHistory',
  'SensitiveInfo',
  'UserID',
];

/** Apple's reason codes, by the category of each required-reason API that a library calls. */
const API_REASONS = {
  // Checks that a recording fits, and shows the space that is left.
  DiskSpace: ['E174.1', '85F4.1'],
  // Reads the metadata of the app's own files.
  FileTimestamp: ['C617.1'],
  // Measures elapsed time.
  SystemBootTime: ['35F9.1'],
  // Reads the app's own defaults, and those of the app group that it shares with its widgets.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** The contents of PrivacyInfo.xcprivacy. The answers in both stores' privacy forms must match. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

module.exports = { PRIVACY_MANIFEST };
