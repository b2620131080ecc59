/** Subclasses a Jest environment to expose the host realm's typed arrays, which native addons return. */
module.exports = function exposeHostTypedArrays(Environment) {
  return class extends Environment {
    constructor(config, context) {
      super(config, context);
      Object.assign(this.global, {
        ArrayBuffer,
        Float32Array,
        Float64Array,
        Int8Array,
        Int16Array,
        Int32Array,
        Uint8Array,
        Uint16Array,
        Uint32Array,
        BigInt64Array,
        BigUint64Array,
      });
    }
  };
};
