/** Claims the server's join, invite and pass links. The systems allow that only for HTTPS. */
function withServerLinks(config, serverUrl) {
  if (!serverUrl?.startsWith('https://')) return config;
  const host = new URL(serverUrl).hostname;
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ['/j/', '/app/invite/', '/app/pass/'].map((pathPrefix) => ({
      scheme: 'https',
      host,
      pathPrefix,
    })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [links] },
  };
}

module.exports = ({ config }) => ({
  ...withServerLinks(config, process.env.EXPO_PUBLIC_SERVER_URL),
  // Only the web build sets this: Expo would also put it before the paths of a phone's assets.
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
