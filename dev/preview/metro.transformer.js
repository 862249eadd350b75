const worker = require('metro-transform-worker');

// With inlinePlatform, Metro compiles Platform.select({native, default}) to the native value on web.
function transform(config, projectRoot, filename, data, options) {
  return worker.transform(config, projectRoot, filename, data, {
    ...options,
    inlinePlatform: false,
  });
}

module.exports = { getCacheKey: worker.getCacheKey, transform };
