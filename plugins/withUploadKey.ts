import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const VARIABLE_NAMES = ['ANDROID_KEYSTORE_PATH', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'];

/**
 * Gradle reads the variables itself, so that no generated file holds the password. With none set, an
 * APK keeps the template's debug key, and a store bundle is refused.
 */
const SIGNING_GROOVY = `def uploadKey = ${JSON.stringify(VARIABLE_NAMES)}.collectEntries { [(it): providers.environmentVariable(it).getOrElse("")] }
def missingVariables = uploadKey.findAll { !it.value }.keySet()
def isStoreBundle = gradle.startParameter.taskNames.any { it.endsWith("bundleRelease") }
if (missingVariables.isEmpty()) {
    android {
        signingConfigs {
            upload {
                storeFile file(uploadKey.ANDROID_KEYSTORE_PATH)
                storePassword uploadKey.ANDROID_KEYSTORE_PASSWORD
                keyAlias uploadKey.ANDROID_KEY_ALIAS
                keyPassword uploadKey.ANDROID_KEYSTORE_PASSWORD
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.upload
            }
        }
    }
} else if (isStoreBundle || missingVariables.size() < uploadKey.size()) {
    throw new GradleException("Export \${missingVariables.join(', ')} to sign with the upload key. See docs/release.md.")
}`;

/** Throws unless `env` holds all of the variables or none. Gradle would fail minutes later. */
export function validateUploadKey(env: Record<string, string | undefined>): void {
  const missingNames = VARIABLE_NAMES.filter((name) => !env[name]);
  if (missingNames.length === VARIABLE_NAMES.length) return;
  if (missingNames.length > 0) {
    throw new Error(
      `Set ${missingNames.join(', ')} to sign with the upload key. See docs/release.md.`,
    );
  }
  const path = env.ANDROID_KEYSTORE_PATH ?? '';
  if (!isAbsolute(path) || !existsSync(path)) {
    throw new Error(`ANDROID_KEYSTORE_PATH=${path} is not the absolute path of an existing file.`);
  }
}

/** Signs Android release builds with the operator's upload key. */
const withUploadKey: ConfigPlugin = (config) => {
  // Outside the mod, so that a failure leaves no half-generated project.
  validateUploadKey(process.env);
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SIGNING_GROOVY,
      tag: 'upload-key',
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};

export default withUploadKey;
