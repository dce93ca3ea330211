module.exports = () => global.metro.stop();
