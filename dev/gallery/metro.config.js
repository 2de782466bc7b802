// Metro configuration of the screenshot gallery.

module.exports = require('../createMetroConfig')(__dirname);
