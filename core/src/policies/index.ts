export * from './policies';
export * from './policy';
export { worstLosses } from './loss-caps';
export { heldByNewsUntil, sparingBlackouts } from './flat-before-news';
export { resetRiskOf, resetRiskText } from './reset-risk';
