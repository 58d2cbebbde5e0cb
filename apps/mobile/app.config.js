// Adds the settings of your own build to app.json. docs/phone-app.md lists them.
const { APP_ID, APP_LINKS, EXPO_PUBLIC_SERVER_URL: server = '' } = process.env;

function linkedHost() {
  // Phones check a link's owner only on the standard port.
  if (!/^https:\/\/[^/:]+$/.test(server))
    throw new Error('APP_LINKS needs an EXPO_PUBLIC_SERVER_URL such as https://hiring.example.com.');
  return new URL(server).hostname;
}

module.exports = ({ config }) => {
  const host = APP_LINKS === 'true' && linkedHost();
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      ...(APP_ID && { bundleIdentifier: APP_ID }),
      ...(host && { associatedDomains: [`applinks:${host}`] }),
    },
    android: {
      ...config.android,
      ...(APP_ID && { package: APP_ID }),
      ...(host && { intentFilters: [intentFilter] }),
    },
  };
};
