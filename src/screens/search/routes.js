import PhotoDetailScreen from '../detail/PhotoDetailScreen';
import SimilarPhotosScreen from './SimilarPhotosScreen';

export default {
  PhotoDetail: PhotoDetailScreen,
  SimilarPhotos: SimilarPhotosScreen,
};
