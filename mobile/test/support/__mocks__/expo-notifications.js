module.exports = require('../notifications');
