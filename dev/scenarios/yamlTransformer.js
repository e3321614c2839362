const upstream = require('@expo/metro-config/babel-transformer');
const { parse } = require('yaml');

/** Parses YAML while bundling, so that no parser has to load before the app starts. */
module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(
      file.filename.endsWith('.yaml')
        ? { ...file, src: `module.exports = ${JSON.stringify(parse(file.src))};` }
        : file,
    ),
};
