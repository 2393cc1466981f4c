const { name, slug, version, scheme, userInterfaceStyle } = require("../app.json").expo;

// The other fields hold relative paths, which would resolve against this directory.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments: { reactCompiler: true },
};
