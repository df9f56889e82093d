const {execFileSync} = require('node:child_process');
const path = require('node:path');

/** So that no test runs against a stale copy of the server. */
module.exports = () => {
  execFileSync(process.execPath, [
    path.join(__dirname, '../../server/build.js'),
  ]);
};
