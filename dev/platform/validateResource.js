import {extname} from 'node:path';

const REQUIRED_FIELDS = ['path', 'role', 'fileName', 'mimeType'];

/** Throws for a `gallery.importOriginal` resource that the native module would not accept. */
export function validateResource(resource) {
  const missingField = REQUIRED_FIELDS.find(name => !resource[name]);
  if (missingField) {
    throw new Error(
      `Resource ${JSON.stringify(resource)} has no ${missingField}`,
    );
  }
  // PhotoKit takes the file type from the extension of the path.
  if (extname(resource.fileName) && !extname(resource.path)) {
    throw new Error(
      `Resource path ${resource.path} lacks the extension of fileName ${resource.fileName}`,
    );
  }
}
