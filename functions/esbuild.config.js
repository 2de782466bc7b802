// Bundles a functions entry with src/domain. Run directly, it builds the production functions.

const path = require('node:path');
const esbuild = require('esbuild');
const { dependencies, main } = require('./package.json');

/** Returns the esbuild options that bundle `entryPoint` into the package at `packageDirectory`. */
function getBuildOptions(packageDirectory, entryPoint) {
  return {
    entryPoints: [path.join(packageDirectory, entryPoint)],
    outfile: path.join(packageDirectory, main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  };
}

if (require.main === module) esbuild.buildSync(getBuildOptions(__dirname, 'src/index.js'));

module.exports = { getBuildOptions };
