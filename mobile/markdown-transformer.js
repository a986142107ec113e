// Makes `import text from './page.md'` give the file's text, so that it is part of the bundle.
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

const asModule = (text) => `module.exports = ${JSON.stringify(text)};`;

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(file.filename.endsWith('.md') ? { ...file, src: asModule(file.src) } : file),
};
