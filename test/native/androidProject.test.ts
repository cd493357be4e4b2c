import JSZip from 'jszip';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  listProjectFiles,
  parseXml,
  readProjectFile,
} from '../../scripts/check-native/projectFiles';
import {
  PROJECT_ROOT,
  readAutolinkedLibraries,
} from '../../scripts/check-native/reactNativeCli';

const mainManifestXml = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);
const releaseManifestXml = readProjectFile(
  'android/app/src/release/AndroidManifest.xml',
);
const buildScript = readProjectFile('android/app/build.gradle');
const [application] = parseManifest(mainManifestXml).application;

function parseManifest(xml: string) {
  return parseXml(xml).manifest[0];
}

function listPermissionElements(xml: string) {
  const manifest = parseManifest(xml);
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
}

function getPermissionName(element) {
  return element['android:name'].replace('android.permission.', '');
}

function listRemovedPermissions() {
  return listPermissionElements(releaseManifestXml)
    .filter(element => element['tools:node'] === 'remove')
    .map(getPermissionName);
}

/** Includes the manifests inside archives that a library ships, as notifee does. */
async function readLibraryManifests() {
  const filePaths = Object.values(readAutolinkedLibraries()).flatMap(
    ({ platforms }) => listProjectFiles(platforms.android.sourceDir),
  );
  const sourceManifests = filePaths
    .filter(filePath =>
      /^AndroidManifest.*\.xml$/.test(path.basename(filePath)),
    )
    .map(readProjectFile);
  const archivedManifests = filePaths
    .filter(filePath => filePath.endsWith('.aar'))
    .map(async filePath => {
      const archive = await JSZip.loadAsync(readFileSync(filePath));
      return archive.file('AndroidManifest.xml').async('string');
    });
  return [...sourceManifests, ...(await Promise.all(archivedManifests))];
}

describe('Android privacy', () => {
  it('removes INTERNET from release builds', () => {
    expect(listRemovedPermissions()).toContain('INTERNET');
  });

  it('keeps only the permissions of the reminder and haptics', async () => {
    const manifests = [
      mainManifestXml,
      releaseManifestXml,
      ...(await readLibraryManifests()),
    ];
    const declaredPermissions = new Set(
      manifests.flatMap(listPermissionElements).map(getPermissionName),
    );
    listRemovedPermissions().forEach(name => declaredPermissions.delete(name));
    expect([...declaredPermissions].sort()).toEqual([
      'FOREGROUND_SERVICE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('turns off backup', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    channel => {
      const [rules] = parseXml(
        readProjectFile(
          'android/app/src/main/res/xml/data_extraction_rules.xml',
        ),
      )['data-extraction-rules'];
      expect(rules[channel]).toEqual([
        {
          exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({ domain, path: '.' }),
          ),
        },
      ]);
    },
  );

  it('opts the WebView out of usage statistics', () => {
    expect(application['meta-data']).toContainEqual({
      'android:name': 'android.webkit.WebView.MetricsOptOut',
      'android:value': 'true',
    });
  });

  it('has R8 remove debug log calls from release builds', () => {
    expect(buildScript).toMatch(
      /minifyEnabled = true\s+proguardFiles .*proguard-android-optimize\.txt/,
    );
    expect(readProjectFile('android/app/proguard-rules.pro')).toMatch(
      /-assumenosideeffects class android\.util\.Log \{[^}]* d\(\.\.\.\);/,
    );
  });
});

describe('Android project', () => {
  it('signs a release only with the upload key', () => {
    expect(buildScript.match(/signingConfig = .*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  it('packages only the fonts of src/assets', () => {
    const packagedEntries = readdirSync(
      path.join(PROJECT_ROOT, 'src/assets'),
    ).filter(
      name => !name.startsWith('.') && !buildScript.includes(`:!${name}`),
    );
    expect(packagedEntries).toEqual(['fonts']);
  });

  it('draws edge to edge on every version', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  it.each(['VIEW', 'SEND'])(
    'accepts the four file types through %s',
    action => {
      const filter = application.activity[0]['intent-filter'].find(
        candidate =>
          candidate.action[0]['android:name'] ===
          `android.intent.action.${action}`,
      );
      expect(
        filter.data.flatMap(data => data['android:mimeType'] ?? []),
      ).toEqual([
        'application/pdf',
        'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
        'text/plain',
        'application/json',
      ]);
    },
  );
});
