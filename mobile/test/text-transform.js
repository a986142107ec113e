/** Imports a text file as a string, as the app's bundler does. */
exports.process = (text) => ({ code: `module.exports = ${JSON.stringify(text)};` });
