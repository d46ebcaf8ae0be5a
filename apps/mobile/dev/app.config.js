const { name, slug, scheme, userInterfaceStyle, experiments, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  web: { ...web, favicon: `../${web.favicon}` },
};
