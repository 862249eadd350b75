import Share from 'react-native-share';
import type { Sharing } from '../device.service';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    // Without a `message`, messaging apps receive the bare URL and show its preview card.
    await Share.open({ title, subject: title, url, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
