/** SWC compiles React Native in a few seconds. Babel takes over a minute in each worker. */
function createSwcTransform(jscOptions) {
  const options = {
    jsc: { target: 'es2022', ...jscOptions },
    // Stack traces need only the positions in a source map, and each test file reloads every module.
    inlineSourcesContent: false,
    inputSourceMap: false,
  };
  return ['@swc/jest', options];
}

/** SWC rewrites `@/` imports as relative ones, which Jest caches, unlike `moduleNameMapper`. */
const ALIAS_OPTIONS = { baseUrl: __dirname, paths: { '@/*': ['./src/*'] } };

module.exports = { ALIAS_OPTIONS, createSwcTransform };
