const resolve = require('@react-native/jest-preset/jest/resolver');

// The `.native` files of react-native-worklets need a second JavaScript runtime, which Jest lacks.
module.exports = (request, options) => {
  const inWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !inWorklets || !extension.includes('native'));
  return resolve(request, { ...options, extensions });
};
