import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/**
 * On Android, expo-quick-actions reports the action that created the activity only as a constant,
 * which JavaScript reads once. A region event often starts JavaScript earlier, and the action would
 * then be lost. Passing it to `onNewIntent` makes the library emit it as an event too.
 */
const withQuickActionDelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    if (intent?.action == "expo.modules.quickactions.SHORTCUT") onNewIntent(intent)',
      tag: 'quick-action-delivery',
      anchor: /^\s*super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withQuickActionDelivery;
