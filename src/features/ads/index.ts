export { AdSlot, AdsProvider } from './ad-slot';
export { placeholderAds } from './placeholder-ads';
