const { transformSync } = require('esbuild');

/** Jest transformer for the Node tests: strips types and nothing else. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'inline',
    }),
};
