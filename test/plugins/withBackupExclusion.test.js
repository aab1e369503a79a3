import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import withBackupExclusion from '../../plugins/withBackupExclusion.cjs';

const APP_DELEGATE = `  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    let delegate = ReactNativeDelegate()
`;

async function runMod(platform, modName, modResults, modRequest = {}) {
  const config = withBackupExclusion({ name: 'Afterword', slug: 'afterword' });
  return (await config.mods[platform][modName]({ ...config, modResults, modRequest })).modResults;
}

test('iOS excludes the capture and chunk directories before React Native starts', async () => {
  const { contents } = await runMod('ios', 'appDelegate', { contents: APP_DELEGATE });

  expect(contents).toMatch(
    /\["ExpoAudio","Recordings","Drafts"\].*isExcludedFromBackup = true.*ReactNativeDelegate/s,
  );
});

test('a second prebuild adds nothing to the app delegate', async () => {
  const { contents } = await runMod('ios', 'appDelegate', { contents: APP_DELEGATE });

  expect(await runMod('ios', 'appDelegate', { contents })).toEqual({ contents });
});

test('an app delegate without the launch method fails the build', async () => {
  await expect(runMod('ios', 'appDelegate', { contents: '' })).rejects.toThrow(
    'must implement didFinishLaunchingWithOptions',
  );
});

test('the Android manifest references both rule files', async () => {
  const application = { $: { 'android:name': '.MainApplication' } };

  await runMod('android', 'manifest', { manifest: { application: [application] } });

  expect(application.$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('the Android rules exclude files from cloud backup', async () => {
  const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'afterword-'));

  await runMod('android', 'dangerous', {}, { platformProjectRoot });

  const rulesPath = path.join(
    platformProjectRoot,
    'app/src/main/res/xml/data_extraction_rules.xml',
  );
  const rules = await readFile(rulesPath, 'utf8');
  await rm(platformProjectRoot, { recursive: true });
  expect(rules).toContain('<cloud-backup><exclude domain="file" path="." />');
});
