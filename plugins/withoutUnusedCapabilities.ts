import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** expo-notifications and expo-widgets always add remote push. The app's notifications are local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager always adds background fetch. Region monitoring needs only `location`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes: string[] = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutRemotePush(config));

export default withoutUnusedCapabilities;
