module.exports = (api) => ({
  presets: [require.resolve('expo/internal/babel-preset')],
  // Metro understands import(); Jest needs it turned into require().
  plugins: api.env('test') ? ['babel-plugin-dynamic-import-node'] : [],
});
