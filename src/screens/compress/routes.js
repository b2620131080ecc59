import CompressScreen from './CompressScreen';

export default {Compress: CompressScreen};
