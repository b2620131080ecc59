import CategoryListScreen from './CategoryListScreen';
import CompareScreen from './groups/CompareScreen';
import GroupReviewScreen from './groups/GroupReviewScreen';
import RecentlyTrashedScreen from './RecentlyTrashedScreen';
import MonthsScreen from './swipe/MonthsScreen';
import SwipeReviewScreen from './swipe/SwipeReviewScreen';

export default {
  GroupReview: GroupReviewScreen,
  Compare: CompareScreen,
  CategoryList: CategoryListScreen,
  SwipeReview: SwipeReviewScreen,
  Months: MonthsScreen,
  RecentlyTrashed: RecentlyTrashedScreen,
};
