// Lets Node scripts import the app's modules, which use Metro's extensionless imports.
require('@babel/register')(require('./nodeBabelOptions'));
