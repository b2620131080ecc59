import media from './001-media';
import groups from './002-groups';
import cleanup from './003-cleanup';
import indexing from './004-indexing';
import embeddings from './005-embeddings';
import text from './006-text';
import compression from './007-compression';

/** Statement lists in schema-version order. A released migration never changes. */
export const MIGRATIONS = [
  media,
  groups,
  cleanup,
  indexing,
  embeddings,
  text,
  compression,
];
