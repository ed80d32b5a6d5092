// What only server functions use, kept apart so that the app's bundle never holds it.
export * from './account/account';
export * from './account/decide';
export * from './account/project';
export type { RecentAction } from './account/recent';
export * from './chat/chat';
export * from './deal/deadlines';
export * from './deal/deal';
export * from './deal/decide';
export * from './deal/project';
export { ratingsOf } from './deal/ratings';
export { openDeal } from './deal/steps/listing';
export { isRefundable, offeredMethods } from './deal/steps/payments';
export * from './deal/summary';
export * from './deal/tally';
export * from './decision';
export * from './history/guide-price';
export * from './sign-in/credentials';
export * from './wording/translations';
