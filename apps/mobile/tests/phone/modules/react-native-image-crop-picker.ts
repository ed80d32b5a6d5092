import { Platform } from 'react-native';
import type * as Library from 'react-native-image-crop-picker';
import { nativeError } from '../native';
import { phone } from '../state';

const FOLDER = 'file:///cache/picker/';
const rejection = (code: Library.PickerErrorCode) => nativeError(code);

function save(bytes: Uint8Array): Library.Image {
  const uri = `${FOLDER}${phone.files.size}.jpg`;
  phone.files.set(uri, new Uint8Array(bytes));
  const path = Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  return { path, size: bytes.length, width: 1600, height: 1200, mime: 'image/jpeg' };
}

async function open<Options extends Library.Options>(
  screen: 'camera' | 'gallery',
  options: Options,
) {
  phone.picker.opened.push({ screen, options });
  const outcome = phone.picker.outcomes.shift() ?? 'E_PICKER_CANCELLED';
  if (outcome === 'stays-open') return new Promise<never>(() => {});
  if (typeof outcome === 'string') throw rejection(outcome);
  const images = outcome.map(save);
  // The library's result type depends on the options, which a function body cannot follow.
  return (options.multiple ? images : images[0]) as Awaited<
    ReturnType<typeof Library.openPicker<Options>>
  >;
}

export default {
  openCamera: (options) => open('camera', options),
  openPicker: (options) => open('gallery', options),
  async openCropper(options) {
    phone.picker.opened.push({ screen: 'cropper', options });
    if (phone.picker.cancelsCrop) throw rejection('E_PICKER_CANCELLED');
    const bytes = phone.files.get(options.path.replace(/^\//, 'file:///'));
    if (!bytes) throw rejection('E_CROPPER_IMAGE_NOT_FOUND');
    return save(bytes);
  },
  async clean() {
    for (const uri of phone.files.keys()) if (uri.startsWith(FOLDER)) phone.files.delete(uri);
  },
} satisfies Omit<Library.ImageCropPicker, 'cleanSingle'>;
