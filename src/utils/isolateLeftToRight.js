/** Wraps `text` in Unicode isolates, so that it keeps its order inside right-to-left text. */
export const isolateLeftToRight = text => `\u2066${text}\u2069`;
