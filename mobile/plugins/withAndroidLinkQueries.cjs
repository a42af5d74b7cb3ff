const { isEqual } = require('es-toolkit');
const { withAndroidManifest } = require('expo/config-plugins');

/** Since Android 11, `canOpenURL` returns false for a scheme that the manifest does not query. */
module.exports = function withAndroidLinkQueries(config, schemes) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const intent = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    const otherQueries = (manifest.queries ?? []).filter((query) => !isEqual(query.intent, intent));
    manifest.queries = [...otherQueries, { intent }];
    return manifestConfig;
  });
};
