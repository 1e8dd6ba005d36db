import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withMainApplication,
  withXcodeProject,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Puts `code` above the line that matches, in place of what an earlier prebuild put there. */
function insert(file: { contents: string }, anchor: RegExp, tag: string, code: string): void {
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc: code,
    anchor,
    offset: 0,
    tag,
    comment: '//',
  }).contents;
}

const withGradleCode: ConfigPlugin<{ tag: string; code: string }> = (config, { tag, code }) =>
  withAppBuildGradle(config, (mod) => {
    insert(mod.modResults, /^dependencies \{/, tag, code);
    return mod;
  });

const groovyText = (text: string) => `'${text.replace(/['\\]/g, '\\$&')}'`;

interface UploadKey {
  keystore: string;
  alias: string;
  password: string;
}

/** Expo's template signs releases with its public debug key, which Google Play refuses. */
export const withUploadKey: ConfigPlugin<UploadKey | null> = (config, key) =>
  withGradleCode(config, {
    tag: 'upload-key',
    code: key
      ? `android {
    signingConfigs {
        upload {
            storeFile file(${groovyText(key.keystore)})
            storePassword ${groovyText(key.password)}
            keyAlias ${groovyText(key.alias)}
            keyPassword ${groovyText(key.password)}
        }
    }
    buildTypes.release.signingConfig = signingConfigs.upload
}`
      : `gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:bundleRelease'))
        throw new GradleException('Set ANDROID_KEYSTORE in .env, and run prebuild again.')
}`,
  });

/**
 * Android passes over a system language for which an app has no resources, and the app's declared
 * languages prune all others. Croatian and Serbian phones must still report theirs, to get Bosnian.
 */
export const withRelatedLanguages: ConfigPlugin = (config) =>
  withGradleCode(config, {
    tag: 'related-languages',
    code: `android.defaultConfig.resourceConfigurations.addAll(['hr', 'sr', 'b+sr+Latn'])`,
  });

/**
 * React Native's OkHttp has no timeout and no ping, so after a change of network every retry joins
 * the dead connection. Reads get a minute, the longest that a function of the app's may run.
 */
export const withConnectionTimeouts: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    insert(
      mod.modResults,
      /^import android\.app\.Application/,
      'timeout-imports',
      `import com.facebook.react.modules.network.OkHttpClientProvider
import java.util.concurrent.TimeUnit`,
    );
    insert(
      mod.modResults,
      /loadReactNative\(this\)/,
      'timeout-factory',
      `    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder()
        .connectTimeout(10, TimeUnit.SECONDS)
        .readTimeout(60, TimeUnit.SECONDS)
        .writeTimeout(60, TimeUnit.SECONDS)
        .pingInterval(10, TimeUnit.SECONDS)
        .build()
    }`,
    );
    return mod;
  });

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` does not stop a transfer to another phone. */
export const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const everything = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const declared = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/data_extraction_rules.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return mod;
    },
  ]);
};

/** With a source map, Hermes leaves 1 MB of debug tables out of the app. Android always makes one. */
export const withSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const xcode = mod.modResults as { addBuildProperty: (name: string, value: string) => void };
    xcode.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"');
    return mod;
  });
