const {TestEnvironment} = require('jest-environment-node');
const exposeHostTypedArrays = require('./exposeHostTypedArrays');

module.exports = exposeHostTypedArrays(TestEnvironment);
