import clean from './clean.json';
import compress from './compress.json';
import native from './native.json';
import shell from './shell.json';
import vault from './vault.json';

export default {...shell, clean, compress, vault, native};
