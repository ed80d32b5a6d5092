import type * as Library from 'expo-sharing';
import { nativeError } from '../native';
import { phone } from '../state';

export const shareAsync: typeof Library.shareAsync = async (uri, options) => {
  if (!phone.files.has(uri)) throw nativeError('ERR_FILE_PERMISSION');
  phone.shared.push({ uri, mimeType: options?.mimeType });
};
