const { AndroidConfig } = require('expo/config-plugins');

// At AsyncStorage's default of 6 MB, a few large circles would leave the outbox no room.
module.exports = (config) =>
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
    { propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '100' },
  ])(config, {});
