import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/** Android recreates an activity with its first intent, whose document was opened long ago. */
const DROP_OLD_URL_KOTLIN = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.setData(null)`;

/** React Native drops an intent that comes before its context exists, as after a kill. */
const KEEP_NEW_INTENT_KOTLIN = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'drop-old-url', newSrc: DROP_OLD_URL_KOTLIN, anchor: /super\.onCreate\(/, offset: 0 },
  {
    tag: 'keep-new-intent',
    newSrc: KEEP_NEW_INTENT_KOTLIN,
    anchor: /class MainActivity/,
    offset: 1,
  },
];

/** Makes `Linking.getInitialURL` give the document that the user has just opened, and no other. */
const withCurrentLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mod.modResults.contents,
        comment: '  //',
      }).contents;
    }
    return mod;
  });

export default withCurrentLaunchIntent;
