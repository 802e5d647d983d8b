module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are .sql files that the bundle has to contain as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
