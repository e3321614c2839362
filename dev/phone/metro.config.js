module.exports = require('../serve/metroConfig')(__dirname);
