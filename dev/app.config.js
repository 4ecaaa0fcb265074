const { expo } = require('../mobile/app.json');

// The dev server serves from the root of its own port, and never builds native code.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
};
