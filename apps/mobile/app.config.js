/** @param {import('expo/config').ConfigContext} context Its `config` is app.json. */
module.exports = function validateBuildEnvironment({ config }) {
  const profile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  // A development build takes its JavaScript, and with it the server's address, from Metro.
  if (profile && profile !== 'development' && !isHttpsUrl) {
    throw new Error(
      `The EAS build profile "${profile}" requires EXPO_PUBLIC_API_URL to be the server's HTTPS address, such as https://lawn.example.com. Received "${apiUrl}".`,
    );
  }
  return config;
};
