module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's barrel imports, so that the bundle holds only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
