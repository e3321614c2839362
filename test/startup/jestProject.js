const { phoneProject } = require('../support/jestProjects');

const project = phoneProject('android', ['startup']);
const [[filePattern, [, babelOptions]]] = Object.entries(project.transform);

/** The Android project, with the app's own modules evaluated on first use, as on a phone. */
module.exports = {
  ...project,
  displayName: 'startup',
  transform: { [filePattern]: [require.resolve('./inlineRequiresTransformer'), babelOptions] },
};
