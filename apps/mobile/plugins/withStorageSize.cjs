const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB, which some twenty booklets fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: String(megabytes) }] };
  });
