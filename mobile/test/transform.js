/**
 * Babel, with one cache for both phones. Jest keeps a cache for each project, and so would compile
 * all of React Native twice, although Expo's preset writes the platform only into `EXPO_OS`.
 */
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

const hash = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex');
const read = (file) => fs.readFileSync(path.resolve(__dirname, file), 'utf8');
const toolchain = hash(...[__filename, '../babel.config.js', '../../package-lock.json'].map(read));

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  const getCacheKey = (source, file, { instrument }) =>
    hash(toolchain, file, source, instrument, source.includes('EXPO_OS') && platform);

  function compile(source, file, options) {
    const kept = path.join(
      options.config.cacheDirectory,
      'folds',
      getCacheKey(source, file, options)
    );
    if (!fs.existsSync(kept)) {
      // Renamed into place, because another worker may be about to read it.
      const draft = `${kept}.${process.pid}`;
      fs.mkdirSync(path.dirname(kept), { recursive: true });
      fs.writeFileSync(draft, JSON.stringify(babel.process(source, file, options)));
      fs.renameSync(draft, kept);
    }
    return JSON.parse(read(kept));
  }

  return { canInstrument: true, getCacheKey, process: compile };
};
