const {execFileSync} = require('node:child_process');
const {join} = require('node:path');

/** A suite that is run by itself must not meet a stale server. `npm test` has built it already. */
module.exports = () => {
  if (!process.env.SAILTRACK_SKIP_BUILD) {
    execFileSync(process.execPath, [join(__dirname, '../server/build.js')]);
  }
};
