import type * as Phone from './apple';

export const AppleButton: typeof Phone.AppleButton = () => null;
