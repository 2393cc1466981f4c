const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require("../app.json").expo;

// The other fields hold relative paths, which would resolve against this directory.
module.exports = { name, slug, version, scheme, userInterfaceStyle, experiments };
