const path = require('node:path');

const { transformSync } = require('esbuild');

/** A Jest transformer for packages that need only their module syntax, JSX and types converted. */
module.exports = {
  process(source, filePath) {
    const extension = path.extname(filePath);
    const loader = { '.ts': 'ts', '.tsx': 'tsx' }[extension] ?? 'jsx';
    return {
      code: transformSync(source, { loader, format: 'cjs', jsx: 'automatic', target: 'es2021' }).code,
    };
  },
};
