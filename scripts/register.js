// Lets Node scripts import the app's modules, which use Metro's extensionless imports.
require('@babel/register')({
  babelrc: false,
  configFile: false,
  plugins: [
    ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
    '@babel/plugin-transform-modules-commonjs',
  ],
});
