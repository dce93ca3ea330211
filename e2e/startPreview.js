const { startMetro } = require('../dev/automation');

module.exports = async () => {
  global.metro = await startMetro();
  process.env.PREVIEW_ORIGIN = global.metro.origin;
};
