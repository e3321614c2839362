import assert from 'node:assert/strict';

import systemTexts from '../../assets/systemTexts.json';
import { findCaptures } from './captures';

type ReadProjectFile = (path: string) => string;

const LANGUAGES = Object.keys(systemTexts).sort();

export function checkAndroidLocales(readProjectFile: ReadProjectFile): void {
  const localeConfig = readProjectFile('app/src/main/res/xml/locales_config.xml');
  assert.deepEqual(findCaptures(localeConfig, /<locale android:name="(\w+)"/g), LANGUAGES);
  assert.match(readProjectFile('app/src/main/AndroidManifest.xml'), /android:localeConfig=/);

  const findChannelIds = (directory: string) =>
    findCaptures(
      readProjectFile(`app/src/main/res/${directory}/strings.xml`),
      /<string name="(siren_\w+)">"?\p{L}/gu,
    );
  for (const language of LANGUAGES) {
    assert.deepEqual(findChannelIds(`values-b+${language}`), findChannelIds('values'));
  }
}

/** Each usage text and type name in Info.plist must have a well-formed entry in each language. */
export function checkIosLocales(readProjectFile: ReadProjectFile): void {
  const plist = readProjectFile('Lubberline/Info.plist');
  const [localizations = ''] = findCaptures(plist, /CFBundleLocalizations<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(findCaptures(localizations, /<string>(\w+)/g), LANGUAGES);

  const typeNames = findCaptures(plist, /(?:TypeName|TypeDescription)<\/key>\s*<string>(.*?)</g);
  const expectedKeys = [
    ...typeNames.map((name) => `"${name}"`),
    ...findCaptures(plist, /(NS\w+UsageDescription)/g),
  ];
  const xcodeProject = readProjectFile('Lubberline.xcodeproj/project.pbxproj');
  for (const language of LANGUAGES) {
    const path = `${language}.lproj/InfoPlist.strings`;
    const strings = readProjectFile(`Lubberline/Supporting/${path}`);
    assert.deepEqual(findCaptures(strings, /^(.+) = "(?!undefined")[^"]+";$/gm), expectedKeys);
    assert(xcodeProject.includes(path), `The Xcode project lacks ${path}`);
  }
}
