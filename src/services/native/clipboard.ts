import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { ClipboardAccess } from '../device.service';

export const clipboard: ClipboardAccess = {
  async readText() {
    // iOS asks the user before a read, but not before this check. The app pastes only links.
    if (Platform.OS === 'ios' && !(await Clipboard.hasWebURL())) {
      return '';
    }
    const text = await Clipboard.getString();
    // The Android module returns "null" for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },

  writeText(text) {
    Clipboard.setString(text);
  },
};
