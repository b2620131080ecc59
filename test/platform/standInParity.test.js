import {isFunction, isPlainObject, mapValues, omit} from 'es-toolkit';
import {createTestServices} from '../support/createTestServices';
import {startPhone} from './support/startPhone';

const describeShape = value => {
  if (isPlainObject(value)) {
    return mapValues(value, describeShape);
  }
  return isFunction(value) ? 'function' : 'value';
};

// The stand-in's player is a host component name.
const describePlatform = platform => describeShape(omit(platform, ['views']));

test.each(['android', 'ios'])(
  'has the same members as the stand-in on %s',
  async os => {
    const standIn = await createTestServices({os});
    const phone = await startPhone({os});

    expect(describePlatform(phone.platform)).toEqual(
      describePlatform(standIn.platform),
    );
  },
);
