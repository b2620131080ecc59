// Compiles only JSX and module syntax, for code that runs in Node without the React Native preset.
module.exports = {
  babelrc: false,
  configFile: false,
  plugins: [
    ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-dynamic-import',
    '@babel/plugin-transform-modules-commonjs',
  ],
};
